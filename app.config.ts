import type { ExpoConfig } from 'expo/config'
import englishPermissions from './locales/en.json'
import { version } from './package.json'

/** The widget, app group and iCloud container identifiers derive from this. */
const BUNDLE_IDENTIFIER = 'com.example.pawrasol'
const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`
const ICLOUD_CONTAINER = `iCloud.${BUNDLE_IDENTIFIER}`

const WIDGET_TITLE = 'Next dose'
const WIDGET_DESCRIPTION = 'See which pet is due next.'

/** The reasons of the app's dependencies, and 1C8F.1 for the app group. */
const API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1']
}

const config: ExpoConfig = {
  name: 'Pawrasol',
  slug: 'pawrasol',
  scheme: 'pawrasol',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [APP_GROUP],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER]
    },
    infoPlist: {
      // AsyncStorage excludes itself from device backups by default.
      RCTAsyncStorageExcludeFromBackup: false
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons
        })
      )
    }
  },
  plugins: [
    // These two edit the output of expo-widgets. An earlier plugin runs later.
    './plugins/without_push_entitlement',
    [
      './plugins/with_widget_resources',
      {
        stringsByLanguage: {
          en: {
            [WIDGET_TITLE]: WIDGET_TITLE,
            [WIDGET_DESCRIPTION]: WIDGET_DESCRIPTION
          },
          fr: {
            [WIDGET_TITLE]: 'Prochaine dose',
            [WIDGET_DESCRIPTION]: 'Voyez quel animal traiter ensuite.'
          }
        }
      }
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_IDENTIFIER}.widget`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: 'NextDoseWidget',
            displayName: WIDGET_TITLE,
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall'] }
          }
        ]
      }
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false
      }
    ],
    // The iOS 27 SDK requires the scene life cycle, which is opt-in in SDK 57.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-status-bar', { style: 'light' }],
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
