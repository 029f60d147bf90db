import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
  DefaultTheme,
  NavigationContainer,
  type Theme
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, useState, type ReactElement } from 'react'
import { ExportPage } from '../export/pages/export_page'
import { PetDetailPage } from '../pets/pages/pet_detail_page'
import { PetEditorPage } from '../pets/pages/pet_editor_page'
import { PetsPage } from '../pets/pages/pets_page'
import { AboutPage } from '../settings/pages/about_page'
import { SettingsPage } from '../settings/pages/settings_page'
import { useColors } from '../theme/theme'
import { TimelinePage } from '../timeline/pages/timeline_page'
import { CustomProductPage } from '../treatments/pages/custom_product_page'
import { HistorySearchPage } from '../treatments/pages/history_search_page'
import { ProductPickerPage } from '../treatments/pages/product_picker_page'
import { TreatmentFormPage } from '../treatments/pages/treatment_form_page'
import { ExternalLinks } from './external_links'
import type { PageProps, StackParamList, TabParamList } from './routes'
import { TabBar } from './tab_bar'
import { withPetHistory } from './with_pet_history'

const Stack = createNativeStackNavigator<StackParamList>()
const Tab = createBottomTabNavigator<TabParamList>()

const PetDetail = withPetHistory<PageProps<'PetDetail'>>(PetDetailPage)
const HistorySearch =
  withPetHistory<PageProps<'HistorySearch'>>(HistorySearchPage)
const TreatmentForm =
  withPetHistory<PageProps<'TreatmentForm'>>(TreatmentFormPage)
const ProductPicker =
  withPetHistory<PageProps<'ProductPicker'>>(ProductPickerPage)
const CustomProduct =
  withPetHistory<PageProps<'CustomProduct'>>(CustomProductPage)

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Pets" component={PetsPage} />
      <Tab.Screen name="Timeline" component={TimelinePage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  )
}

/** Every page is pushed: dialogs and sheets would render behind a modal page. */
export function RootNavigator(): ReactElement {
  const { background } = useColors()
  const [isReady, setIsReady] = useState(false)
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  )

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PetDetail" component={PetDetail} />
        <Stack.Screen name="PetEditor" component={PetEditorPage} />
        <Stack.Screen name="HistorySearch" component={HistorySearch} />
        <Stack.Screen name="TreatmentForm" component={TreatmentForm} />
        <Stack.Screen name="ProductPicker" component={ProductPicker} />
        <Stack.Screen name="CustomProduct" component={CustomProduct} />
        <Stack.Screen name="Export" component={ExportPage} />
        <Stack.Screen name="About" component={AboutPage} />
      </Stack.Navigator>
      {isReady && <ExternalLinks />}
    </NavigationContainer>
  )
}
