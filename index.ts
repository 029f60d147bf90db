// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { createElement } from 'react'
import { iCloudDocuments } from './modules/icloud-documents'
import { storeKit } from './modules/store-kit'
import { App } from './src/app'
import { createStoreKitBilling } from './src/services/billing/store_kit_billing'
import { systemClock } from './src/services/clock/system_clock'
import { IosDatePicker } from './src/services/date_picker/ios_date_picker'
import { iosDevice } from './src/services/device/ios_device'
import { createIosNotifier } from './src/services/notifier/ios_notifier'
import { iosPdfExporter } from './src/services/pdf/ios_pdf_exporter'
import { IosPdfViewer } from './src/services/pdf/ios_pdf_viewer'
import { iosPhotos } from './src/services/photos/ios_photos'
import { iosScreenReader } from './src/services/screen_reader/ios_screen_reader'
import type { Services } from './src/services/services'
import { createICloudSyncStore } from './src/services/sync/icloud_sync_store'
import { createIosWidget } from './src/services/widget/ios_widget'

const services: Services = {
  billing: createStoreKitBilling(storeKit),
  clock: systemClock,
  device: iosDevice,
  notifier: createIosNotifier(systemClock),
  pdfExporter: iosPdfExporter,
  photos: iosPhotos,
  screenReader: iosScreenReader,
  storage: AsyncStorage,
  syncStore: createICloudSyncStore(iCloudDocuments, AsyncStorage),
  widget: createIosWidget(),
  DatePicker: IosDatePicker,
  PdfViewer: IosPdfViewer
}

void SplashScreen.preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
