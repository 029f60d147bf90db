import { expect } from '@playwright/test'
import { test } from './support/app_page'

test.afterEach(({ app }) => expect(app.consoleErrors).toEqual([]))

test('a new owner adds a dog, logs a dose in four taps, and keeps both after a reload', async ({
  app,
  page
}) => {
  await app.openApp()
  await app.pressButton('Add a pet')
  await app.getField('Name').fill('Rex')
  await app.pressSave()

  await app.pressButton('Log treatment')
  await app.openProductPicker()
  await app.pressButton(/^Simparica Trio, /)
  await app.pressSave()

  const protectedRows = page.getByRole('group', {
    name: /, Protected, Until Feb 9/
  })
  await expect(protectedRows).toHaveCount(3)
  await page.reload()
  await app.openPet('Rex')
  await expect(protectedRows).toHaveCount(3)
})

test('a chosen photo is still shown after a reload', async ({ app, page }) => {
  await app.openApp()
  await app.pressButton('Add a pet')
  const fileChooser = page.waitForEvent('filechooser')
  await app.pressButton('Choose photo')
  await (await fileChooser).setFiles('assets/icon.png')
  await expect(app.getButton('Remove photo')).toBeVisible()
  await app.getField('Name').fill('Rex')
  await app.pressSave()
  await expect(app.getButton('Log treatment')).toBeVisible()

  await page.reload()

  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible()
})

test('a double tap on a card logs one dose and leaves the next card alone', async ({
  app
}) => {
  await app.openApp('household')

  await app.doubleTapButton('Log again today')

  await expect(app.getText('Logged today')).toHaveCount(1)
  await expect(app.getText('Biscuit is due in 2 days')).toBeVisible()
})

test('a double tap on "Log treatment" does not save the form that it opens', async ({
  app
}) => {
  await app.openApp('household')
  await app.openPet('Miso')

  await app.doubleTapButton('Log treatment')

  await expect(app.getField('Notes')).toBeVisible()
  await expect(app.getText('Treatment saved')).toHaveCount(0)
})

test('a double tap on a chip adds one phrase', async ({ app }) => {
  await app.openApp('household')
  await app.openForm()

  await app.doubleTapButton('With food')

  await expect(app.getField('Notes')).toHaveValue('With food')
})

test('a card keeps its position until the snackbar closes', async ({ app }) => {
  const getCardTop = async (): Promise<number | undefined> =>
    (await app.getButton(/^Miso, /).boundingBox())?.y
  await app.openApp('household')
  const initialTop = await getCardTop()

  await app.pressButton('Log again today')

  await expect(app.getButton('Undo')).toBeVisible()
  expect(await getCardTop()).toBe(initialTop)
  await expect.poll(getCardTop).toBeGreaterThan(400)
})

test('typing continues at the end of a phrase from a chip', async ({
  app,
  page
}) => {
  await app.openApp('household')
  await app.openForm()
  await app.getField('Notes').fill('Hid it in cheese')
  await page.keyboard.press('Home')

  await app.pressButton('Vomited after…')
  await page.keyboard.type('2 hours')

  await expect(app.getField('Notes')).toHaveValue(
    'Hid it in cheese. Vomited after 2 hours'
  )
})

test.describe('with the largest text, in French, on the smallest phone', () => {
  test.use({
    viewport: { width: 320, height: 568 },
    fontScale: 3.57,
    locale: 'fr-FR'
  })

  test('a 40-character name wraps and Save is reachable', async ({ app }) => {
    await app.openApp('empty')
    await app.pressButton('Nouvel animal')
    await app.getField('Nom').fill('W'.repeat(40))
    await expect(app.getButton('Enregistrer')).toBeInViewport({ ratio: 1 })

    await app.pressButton('Enregistrer')

    await expect(app.getText('W'.repeat(40)).first()).toBeVisible()
    await app.applyFontScale()
    expect(await app.listClippedText()).toEqual([])
  })
})

test('search results survive typing that outpaces a slow device', async ({
  app,
  page
}) => {
  await app.openApp('household')
  await app.openPet()
  await app.pressButton('Search history')
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 })

  for (let count = 0; count < 12; count++) {
    await app.getField('Search history').fill('')
    await app.getField('Search history').fill('vomit')
  }

  await expect(app.getText('2 of 8 treatments')).toBeVisible()
})
