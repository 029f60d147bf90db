import type { Unsubscribe } from '../subscription'

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed'
export type RestoreResult = 'restored' | 'none' | 'cancelled' | 'failed'

/** `unknown` is no evidence either way: StoreKit can list nothing for a while. */
export type StoreEntitlement =
  { status: 'owned' | 'revoked'; transactionId: string } | { status: 'unknown' }

export interface Billing {
  /** Rejects if the store has no price for the unlock. */
  getProduct(): Promise<{ displayPrice: string }>
  purchaseProduct(): Promise<PurchaseResult>
  /** Can ask for the owner's password, so call it only after a tap. */
  restorePurchase(): Promise<RestoreResult>
  getEntitlement(): Promise<StoreEntitlement>
  /** Call after the entitlement is stored. Until then the store redelivers it. */
  finishTransaction(transactionId: string): Promise<void>
  /** Fires for an approved Ask to Buy, a refund, or a purchase elsewhere. */
  onEntitlementChange(listener: () => void): Unsubscribe
}
