import type { Language } from '../../domain/settings'
import type { Unsubscribe } from '../subscription'

export interface Device {
  appVersion: string
  language: Language
  /** An ISO 3166 code, which selects the paper size. */
  regionCode: string | null
  /** A React hook that returns the system text size multiplier. */
  useFontScale(): number
  openSystemSettings(): Promise<void>
  playSuccessHaptic(): Promise<void>
  onForeground(listener: () => void): Unsubscribe
  /** Fires when the app stops being active. It may be terminated afterwards. */
  onBackground(listener: () => void): Unsubscribe
}
