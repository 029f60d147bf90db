// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { createElement } from 'react'
import { App } from './src/app'
import { systemClock } from './src/services/clock/system_clock'
import { IosDatePicker } from './src/services/date_picker/ios_date_picker'
import { iosDevice } from './src/services/device/ios_device'
import { createIosNotifier } from './src/services/notifier/ios_notifier'
import { iosPhotos } from './src/services/photos/ios_photos'
import type { Services } from './src/services/services'

const services: Services = {
  clock: systemClock,
  device: iosDevice,
  notifier: createIosNotifier(systemClock),
  photos: iosPhotos,
  storage: AsyncStorage,
  DatePicker: IosDatePicker
}

void SplashScreen.preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
