import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { SCREEN_STATES } from './screen_states/all_states'
import { openScreenState } from './screen_states/screen_state'
import { test } from './support/app_page'

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  if (!state.isScreen) continue

  test(`${name} has no serious axe finding or console error`, async ({
    app,
    page
  }) => {
    await openScreenState(app, state)

    const { violations } = await new AxeBuilder({ page }).analyze()

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
    expect([...findings, ...app.consoleErrors]).toEqual([])
  })
}
