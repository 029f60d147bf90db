import {
  getFreePetId,
  LOCKED_ENTITLEMENT,
  type Entitlement
} from '../domain/entitlement'
import type { PurchaseResult, RestoreResult } from '../services/billing/billing'
import type { AppStore } from './app_store'
import { STORAGE_KEYS } from './record_storage'

function writeEntitlement(
  store: AppStore,
  entitlement: Entitlement
): Promise<void> {
  return store.recordStorage.writeRecords(STORAGE_KEYS.entitlement, [
    entitlement
  ])
}

/**
 * Applies `entitlement` before storing it: the owner has paid even if the write
 * fails. An unstored transaction stays unfinished, so the store redelivers it.
 */
function applyEntitlement(
  store: AppStore,
  entitlement: Entitlement
): Promise<void> {
  return store.enqueue(() => {
    store.setState({ entitlement })
    return writeEntitlement(store, entitlement)
  })
}

/** Reads the entitlement from the store. An error keeps the current value. */
export async function refreshEntitlement(store: AppStore): Promise<void> {
  const { billing, clock } = store.services
  try {
    const result = await billing.getEntitlement()
    if (result.status === 'unknown') return
    const { transactionId } = result
    if (result.status === 'owned') {
      const verifiedAt = clock.getTimestamp()
      await applyEntitlement(store, {
        unlocked: true,
        transactionId,
        verifiedAt
      })
    } else if (store.getState().entitlement.unlocked) {
      await applyEntitlement(store, LOCKED_ENTITLEMENT)
    }
    await billing.finishTransaction(transactionId)
  } catch {
    // The next launch or foreground reads it again.
  }
}

/** Returns `failed` unless a reported success leaves the app unlocked. */
async function confirmUnlock<Result extends PurchaseResult | RestoreResult>(
  store: AppStore,
  request: Promise<Result>
): Promise<Result | 'failed'> {
  const result = await request.catch(() => 'failed' as const)
  if (result !== 'purchased' && result !== 'restored') return result
  await refreshEntitlement(store)
  return store.getState().entitlement.unlocked ? result : 'failed'
}

export function purchaseUnlock(store: AppStore): Promise<PurchaseResult> {
  return confirmUnlock(store, store.services.billing.purchaseProduct())
}

export function restoreUnlock(store: AppStore): Promise<RestoreResult> {
  return confirmUnlock(store, store.services.billing.restorePurchase())
}

/**
 * Records which pet is editable now, so that an older pet from sync does not
 * become the editable one. Call it inside `store.enqueue`, before such a pet is stored.
 */
export async function pinEditablePet(store: AppStore): Promise<void> {
  const state = store.getState()
  const editablePetId = getFreePetId(state)
  if (
    state.entitlement.unlocked ||
    editablePetId === state.entitlement.editablePetId
  )
    return
  const entitlement = { ...state.entitlement, editablePetId }
  await writeEntitlement(store, entitlement)
  store.setState({ entitlement })
}
