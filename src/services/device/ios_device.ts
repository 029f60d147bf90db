import Constants from 'expo-constants'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { openSettings } from 'expo-linking'
import { getLocales } from 'expo-localization'
import { Appearance, useWindowDimensions } from 'react-native'
import { selectLanguage } from '../../domain/settings'
import { onBackground, onForeground } from './app_lifecycle'
import type { Device } from './device'

// iOS restarts the app when the system language changes.
const locales = getLocales()

export const iosDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  language: selectLanguage(locales.map((locale) => locale.languageCode)),
  regionCode: locales[0].regionCode,
  useFontScale: () => useWindowDimensions().fontScale,
  setNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSystemSettings: openSettings,
  playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  onForeground,
  onBackground
}
