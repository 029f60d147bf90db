import type { AppPage } from '../support/app_page'
import type { ScreenState } from './screen_state'

function openTimeline(app: AppPage): Promise<void> {
  return app.openTab('timeline')
}

function openSettings(app: AppPage): Promise<void> {
  return app.openTab('settings')
}

async function openUnlockSheet(app: AppPage): Promise<void> {
  await app.pressButton(app.t('pets.addPet'))
  // A click on a control that is still sliding in would scroll the sheet's container.
  await app.page.waitForTimeout(1000)
}

async function buyUnlock(app: AppPage): Promise<void> {
  await openUnlockSheet(app)
  await app.pressButton(app.t('unlock.buyFor', { price: '$4.99' }))
}

async function openExport(app: AppPage): Promise<void> {
  await app.openPet()
  await app.pressButton(app.t('export.action'))
}

async function openSyncStatus(app: AppPage): Promise<void> {
  await openSettings(app)
  await app.getText(app.t('about.title')).scrollIntoViewIfNeeded()
}

export const OTHER_STATES: Record<string, ScreenState> = {
  timeline: { isScreen: true, reachState: openTimeline },
  timeline_empty: { scenario: 'empty', reachState: openTimeline },
  timeline_extremes: { scenario: 'extremes', reachState: openTimeline },
  timeline_large_dataset: {
    scenario: 'large_dataset',
    reachState: openTimeline
  },

  unlock: { scenario: 'free', isScreen: true, reachState: openUnlockSheet },
  unlock_price_loading: {
    scenario: 'price_loading',
    reachState: openUnlockSheet
  },
  unlock_price_unavailable: {
    scenario: 'price_unavailable',
    reachState: openUnlockSheet
  },
  unlock_buying: { scenario: 'purchase_running', reachState: buyUnlock },
  unlock_pending: { scenario: 'purchase_pending', reachState: buyUnlock },
  unlock_cancelled: { scenario: 'purchase_cancelled', reachState: buyUnlock },
  unlock_failed: { scenario: 'purchase_failed', reachState: buyUnlock },
  unlock_success: { scenario: 'free', reachState: buyUnlock },
  unlock_no_purchase: {
    scenario: 'free',
    async reachState(app) {
      await openUnlockSheet(app)
      await app.pressButton(app.t('unlock.restore'))
    }
  },

  export: { isScreen: true, reachState: openExport },
  export_locked: { scenario: 'free', isScreen: true, reachState: openExport },
  export_empty: { scenario: 'new_pet', reachState: openExport },
  export_rendering: { scenario: 'export_rendering', reachState: openExport },
  export_failed: { scenario: 'export_failed', reachState: openExport },

  settings: { isScreen: true, reachState: openSettings },
  settings_free: { scenario: 'free', reachState: openSettings },
  settings_sync_off: { scenario: 'sync_off', reachState: openSyncStatus },
  settings_sync_pending: {
    scenario: 'sync_pending',
    reachState: openSyncStatus
  },
  settings_sync_storage_full: {
    scenario: 'sync_storage_full',
    reachState: openSyncStatus
  },
  settings_sync_account_changed: {
    scenario: 'sync_account_changed',
    reachState: openSyncStatus
  },
  settings_sync_failed: { scenario: 'sync_failed', reachState: openSyncStatus },
  settings_sync_skipped: {
    scenario: 'sync_skipped',
    reachState: openSyncStatus
  },
  about: {
    isScreen: true,
    async reachState(app) {
      await openSettings(app)
      await app.pressButton(new RegExp(`^${app.t('about.title')}`))
    }
  },

  load_failed: { scenario: 'load_failed', isScreen: true },
  render_failed: {
    scenario: 'render_failed',
    async reachState(app) {
      await app.openForm()
      await app.pressButton(new RegExp(`^${app.t('treatment.dateGiven')}`))
    }
  }
}
