import type { ScreenReader } from '../../src/services/screen_reader/screen_reader'

export class FakeScreenReader implements ScreenReader {
  isOn = false
  focusCount = 0
  readonly announcements: string[] = []

  async isEnabled(): Promise<boolean> {
    return this.isOn
  }

  announceMessage(message: string): void {
    this.announcements.push(message)
  }

  focusView(): void {
    this.focusCount += 1
  }
}
