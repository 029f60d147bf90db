import type { View } from 'react-native'

export interface ScreenReader {
  isEnabled(): Promise<boolean>
  /** Reads `message` after any speech in progress. */
  announceMessage(message: string): void
  focusView(view: View): void
}
