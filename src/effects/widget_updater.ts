import type { Unsubscribe } from '../services/subscription'
import type { AppStore } from '../store/app_store'
import { startStoreEffect } from './store_effect'
import { createWidgetTimeline } from './widget_timeline'

/** Idempotent. A failure shows as a banner with Retry. */
async function updateWidget(store: AppStore): Promise<void> {
  try {
    const entries = createWidgetTimeline(store.getState())
    await store.services.widget.updateTimeline(entries)
    store.setState({ hasWidgetFailure: false })
  } catch {
    store.setState({ hasWidgetFailure: true })
  }
}

export function startWidgetUpdater(store: AppStore): Unsubscribe {
  return startStoreEffect(
    store,
    (state) => [
      state.histories,
      state.entitlement.unlocked,
      state.settings,
      state.today,
      state.timeZone,
      state.refreshCount,
      state.photoRevision
    ],
    () => updateWidget(store)
  )
}
