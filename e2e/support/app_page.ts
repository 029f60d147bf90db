import { test as base, expect, type Locator, type Page } from '@playwright/test'
import type { TFunction } from 'i18next'
import { selectLanguage } from '../../src/domain/settings'
import { getTranslator } from '../../src/i18n/translator'
import {
  FONT_SCALE_LIMITS,
  LINE_HEIGHT_RATIO,
  MAX_FONT_SIZE_PER_WIDTH
} from '../../src/presentation/theme/tokens'

const START_TIME = new Date('2027-01-10T15:00:00Z')

interface TextScaling {
  scale: number
  scaleLimits: Record<string, number>
  maxSizePerWidth: number
  lineHeight: number
}

/** Scales text as iOS does. The browser build has no system text size. */
function scaleText({
  scale,
  scaleLimits,
  maxSizePerWidth,
  lineHeight
}: TextScaling): void {
  const rules = [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules
  ])
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule)) continue
    const { style } = rule
    if (/^\d+px$/.test(style.fontSize) && !style.fontFamily) {
      style.fontSize = `min(${maxSizePerWidth * 100}vw, ${style.fontSize} * var(--scale))`
    }
    if (/^\d+px$/.test(style.lineHeight)) style.lineHeight = String(lineHeight)
  }
  const limitRules = Object.entries(scaleLimits).map(
    ([kind, limit]) =>
      `[data-testid=pinned-${kind}] { --scale: ${Math.min(scale, limit)} }`
  )
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>:root { --scale: ${scale} } ${limitRules.join(' ')}</style>`
  )
}

/** Drives the dev entry as an owner does, in the page's language. */
export class AppPage {
  readonly consoleErrors: string[] = []

  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly fontScale: number
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message))
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text())
    })
  }

  async openApp(scenario = ''): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME)
    await this.page.goto(`/?scenario=${scenario}&fontScale=${this.fontScale}`)
    await expect(
      this.page.getByTestId('pinned-navigation').first()
    ).toBeVisible({ timeout: 60_000 })
    await this.applyFontScale()
  }

  /** Call again after navigation, which can add style rules. */
  async applyFontScale(): Promise<void> {
    if (this.fontScale === 1) return
    await this.page.evaluate(scaleText, {
      scale: this.fontScale,
      scaleLimits: FONT_SCALE_LIMITS,
      maxSizePerWidth: MAX_FONT_SIZE_PER_WIDTH,
      lineHeight: LINE_HEIGHT_RATIO
    })
  }

  /** Lists the text that extends past the left or right edge of the screen. */
  listClippedText(): Promise<string[]> {
    return this.page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto]')]
        .filter((element) => !element.closest('[data-testid=pet-selector]'))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect()
          return left < -1 || right > innerWidth + 1
        })
        .map((element) => element.textContent)
    )
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first()
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click()
  }

  /** Pauses the page's clock, so that a slow machine cannot separate the two taps. */
  async doubleTapButton(name: string): Promise<void> {
    const button = this.getButton(name)
    await button.hover()
    await this.page.clock.pauseAt(START_TIME.getTime() + 600_000)
    await button.dblclick({ delay: 20 })
    await this.page.clock.resume()
  }

  /** Waits first, because Save ignores what looks like the second half of a double tap. */
  async pressSave(): Promise<void> {
    await this.page.waitForTimeout(400)
    await this.pressButton(this.t('common.save'))
  }

  openTab(tab: 'pets' | 'timeline' | 'settings'): Promise<void> {
    return this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click()
  }

  openPet(name = 'Biscuit'): Promise<void> {
    return this.pressButton(new RegExp(`^${name}.*, `))
  }

  async openForm(name = 'Biscuit'): Promise<void> {
    await this.openPet(name)
    await this.pressButton(this.t('treatment.log'))
  }

  openProductPicker(): Promise<void> {
    return this.pressButton(
      new RegExp(`^${this.t('treatment.product', { name: '' })}`)
    )
  }
}

export const test = base.extend<{ app: AppPage; fontScale: number }>({
  fontScale: [1, { option: true }],
  app: async ({ page, locale, fontScale }, provide) => {
    const t = getTranslator(selectLanguage([locale?.slice(0, 2) ?? null]))
    await provide(new AppPage(page, t, fontScale))
  }
})
