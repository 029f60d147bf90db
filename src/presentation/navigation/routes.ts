import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParamList = {
  Pets: undefined
  Timeline: undefined
  Settings: undefined
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  PetDetail: { petId: string }
  PetEditor: { petId?: string }
  HistorySearch: { petId: string }
  TreatmentForm: {
    petId: string
    treatmentId?: string
    shouldFocusNotes?: boolean
    /** Set by the product picker when it returns to the form. */
    pickedProductId?: string
  }
  ProductPicker: { petId: string }
  CustomProduct: { petId: string; initialName: string }
  /** Without `petId`, all pets are selected. */
  Export: { petId?: string }
  About: undefined
}

export type PageProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
