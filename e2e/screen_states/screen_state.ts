import type { AppPage } from '../support/app_page'

export interface ScreenState {
  /** The default is `household`. */
  scenario?: string
  /** True for the states that stand for a whole screen. */
  isScreen?: boolean
  reachState?: (app: AppPage) => Promise<void>
}

export async function openScreenState(
  app: AppPage,
  { scenario = 'household', reachState }: ScreenState
): Promise<void> {
  await app.openApp(scenario)
  await reachState?.(app)
  await app.applyFontScale()
  // Transitions and list layout complete within this time.
  await app.page.waitForTimeout(800)
}
