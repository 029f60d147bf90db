import { useEffect, useState } from 'react'
import { purchaseUnlock, restoreUnlock } from '../../store/entitlement_actions'
import { useAppStore } from '../hooks/use_app_store'

export type PurchaseOperation = 'buy' | 'restore'
export type PurchaseOutcome = 'pending' | 'cancelled' | 'failed' | 'none'

type Price =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; text: string }

interface Purchase {
  price: Price
  reloadPrice(): void
  runningOperation: PurchaseOperation | undefined
  /** The last attempt that did not unlock the app. */
  lastAttempt:
    { operation: PurchaseOperation; outcome: PurchaseOutcome } | undefined
  runOperation(operation: PurchaseOperation): Promise<void>
}

export function usePurchase(): Purchase {
  const store = useAppStore()
  const [price, setPrice] = useState<Price>({ status: 'loading' })
  const [runningOperation, setRunningOperation] = useState<PurchaseOperation>()
  const [lastAttempt, setLastAttempt] = useState<Purchase['lastAttempt']>()

  useEffect(() => {
    if (price.status !== 'loading') return
    store.services.billing.getProduct().then(
      ({ displayPrice }) => setPrice({ status: 'loaded', text: displayPrice }),
      () => setPrice({ status: 'unavailable' })
    )
  }, [store, price.status])

  async function runOperation(operation: PurchaseOperation): Promise<void> {
    setLastAttempt(undefined)
    setRunningOperation(operation)
    const outcome = await (operation === 'buy'
      ? purchaseUnlock(store)
      : restoreUnlock(store))
    setRunningOperation(undefined)
    if (outcome !== 'purchased' && outcome !== 'restored') {
      setLastAttempt({ operation, outcome })
    }
  }

  return {
    price,
    reloadPrice: () => setPrice({ status: 'loading' }),
    runningOperation,
    lastAttempt,
    runOperation
  }
}
