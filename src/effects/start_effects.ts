import type { Unsubscribe } from '../services/subscription'
import type { AppStore } from '../store/app_store'
import { startClockTicker } from './clock_ticker'
import { startEntitlementMonitor } from './entitlement_monitor'
import { startLocalCleanup } from './local_cleanup'
import { startReminderScheduler } from './reminder_scheduler'
import { startSyncEngine } from './sync_engine'
import { startWidgetUpdater } from './widget_updater'

/** Call only after the stored data has loaded: effects write to storage. */
export function startEffects(store: AppStore): Unsubscribe {
  const subscriptions = [
    startClockTicker(store),
    startEntitlementMonitor(store),
    startLocalCleanup(store),
    startReminderScheduler(store),
    startSyncEngine(store),
    startWidgetUpdater(store),
    store.services.device.onBackground(() => void store.drafts.flushDrafts())
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
