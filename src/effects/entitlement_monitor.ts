import type { Unsubscribe } from '../services/subscription'
import type { AppStore } from '../store/app_store'
import { refreshEntitlement } from '../store/entitlement_actions'
import { startStoreEffect } from './store_effect'

/** Reads the entitlement at launch, on foreground, and when the store reports a change. */
export function startEntitlementMonitor(store: AppStore): Unsubscribe {
  const runRefresh = (): Promise<void> => refreshEntitlement(store)
  const stopEffect = startStoreEffect(
    store,
    (state) => [state.refreshCount],
    runRefresh
  )
  const unsubscribe = store.services.billing.onEntitlementChange(runRefresh)
  return () => {
    stopEffect()
    unsubscribe()
  }
}
