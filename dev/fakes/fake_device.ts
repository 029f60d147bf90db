import { version } from '../../package.json'
import type { Language, Theme } from '../../src/domain/settings'
import type { Device } from '../../src/services/device/device'
import { Emitter } from '../../src/services/subscription'

export class FakeDevice implements Device {
  appVersion = version
  language: Language = 'en'
  regionCode: string | null = 'US'
  fontScale = 1
  nativeTheme: Theme = 'system'
  hapticCount = 0
  settingsOpenCount = 0
  readonly foregroundEvents = new Emitter()
  readonly backgroundEvents = new Emitter()
  readonly onForeground = this.foregroundEvents.subscribe
  readonly onBackground = this.backgroundEvents.subscribe

  useFontScale(): number {
    return this.fontScale
  }

  setNativeTheme(theme: Theme): void {
    this.nativeTheme = theme
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1
  }

  async playSuccessHaptic(): Promise<void> {
    this.hapticCount += 1
  }
}
