import { AccessibilityInfo } from 'react-native'
import type { ScreenReader } from './screen_reader'

export const iosScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true
    }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
}
