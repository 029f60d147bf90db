import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const BUNDLE_IDENTIFIER = 'com.example.pawrasol'

const config: ExpoConfig = {
  name: 'Pawrasol',
  slug: 'pawrasol',
  scheme: 'pawrasol',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      // AsyncStorage excludes itself from device backups by default.
      RCTAsyncStorageExcludeFromBackup: false
    }
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#1E6A99',
        dark: { image: './assets/splash.png', backgroundColor: '#15394F' }
      }
    ]
  ]
}

export default config
