import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular'
import { Prompt_500Medium } from '@expo-google-fonts/prompt/500Medium'
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactElement } from 'react'
import { useAppState } from '../hooks/use_app_store'
import { RootNavigator } from '../navigation/root_navigator'
import { UnlockProvider } from '../unlock/unlock_provider'
import { LoadErrorPage } from './load_error_page'

const FONT_SOURCES = {
  Prompt_400Regular,
  Prompt_500Medium,
  Prompt_600SemiBold,
  ...MaterialCommunityIcons.font
}

/** Keeps the splash screen until the fonts and the stored data are ready. */
export function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const loadStatus = useAppState((state) => state.loadStatus)
  const isStarted =
    (areFontsLoaded || fontError !== null) && loadStatus !== 'loading'

  useEffect(() => {
    if (isStarted) SplashScreen.hide()
  }, [isStarted])

  if (!isStarted) return null
  if (loadStatus !== 'ready') return <LoadErrorPage />
  return (
    <UnlockProvider>
      <RootNavigator />
    </UnlockProvider>
  )
}
