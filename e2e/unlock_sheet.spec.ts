import { expect } from '@playwright/test'
import { test } from './support/app_page'

test('the Unlock sheet opens again after it is swiped closed', async ({
  app,
  page
}) => {
  await app.openApp('free')
  await app.pressButton('Add pet')
  await expect(app.getButton('Restore purchase')).toBeInViewport({ ratio: 1 })
  await app.getText('Room for every pet').hover()

  await page.mouse.down()
  await page.mouse.move(195, 840, { steps: 20 })
  await page.mouse.up()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await app.pressButton('Add pet')

  await expect(app.getButton('Buy for $4.99')).toBeInViewport()
})
