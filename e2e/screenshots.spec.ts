import { expect } from '@playwright/test'
import { SCREEN_STATES } from './screen_states/all_states'
import { openScreenState } from './screen_states/screen_state'
import { test } from './support/app_page'

const OUTPUT_DIRECTORY = 'screenshots'
const IPHONE_INSETS = { top: 47, bottom: 34 }

const VARIANTS = [
  { name: 'light_en', hasEveryState: true, options: { deviceScaleFactor: 2 } },
  {
    name: 'dark_fr',
    hasEveryState: true,
    options: { deviceScaleFactor: 2, colorScheme: 'dark', locale: 'fr-FR' }
  },
  {
    name: 'large_text',
    hasEveryState: false,
    // The viewport is tall, so that one image shows what an owner scrolls through.
    options: {
      viewport: { width: 320, height: 2400 },
      fontScale: 3.5,
      locale: 'fr-FR'
    }
  },
  {
    name: 'tablet',
    hasEveryState: false,
    options: { viewport: { width: 820, height: 1180 } }
  }
] as const

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use(variant.options)

    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      if (!variant.hasEveryState && !state.isScreen) continue

      test(`${name} fits the screen width`, async ({ app, page }) => {
        const session = await page.context().newCDPSession(page)
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: IPHONE_INSETS
        })
        await openScreenState(app, state)

        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`
        })

        expect(await app.listClippedText()).toEqual([])
      })
    }
  })
}
