import type { Language, Theme } from '../../domain/settings'
import type { Unsubscribe } from '../subscription'

export interface Device {
  appVersion: string
  language: Language
  /** An ISO 3166 code, which selects the paper size. */
  regionCode: string | null
  /** A React hook that returns the system text size multiplier. */
  useFontScale(): number
  /** Applies `theme` to system controls, such as the switch and the share sheet. */
  setNativeTheme(theme: Theme): void
  openSystemSettings(): Promise<void>
  playSuccessHaptic(): Promise<void>
  onForeground(listener: () => void): Unsubscribe
  /** Fires when the app stops being active. It may be terminated afterwards. */
  onBackground(listener: () => void): Unsubscribe
}
