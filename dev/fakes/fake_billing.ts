import type {
  Billing,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement
} from '../../src/services/billing/billing'
import { Emitter } from '../../src/services/subscription'

const TRANSACTION_ID = '1000000001'

/** Sells the unlock unless another outcome is scripted. */
export class FakeBilling implements Billing {
  /** Undefined makes the price unavailable. */
  displayPrice: string | undefined = '$4.99'
  purchaseResult: PurchaseResult = 'purchased'
  restoreFailure: 'cancelled' | 'failed' | undefined
  /** A purchase on the Apple Account that this device learns of by Restore. */
  hasEarlierPurchase = false
  status: StoreEntitlement['status'] = 'unknown'
  readonly finishedTransactionIds = new Set<string>()
  private readonly changes = new Emitter()
  readonly onEntitlementChange = this.changes.subscribe

  async getProduct(): Promise<{ displayPrice: string }> {
    if (!this.displayPrice)
      throw new Error('FakeBilling.displayPrice is undefined')
    return { displayPrice: this.displayPrice }
  }

  async purchaseProduct(): Promise<PurchaseResult> {
    if (this.purchaseResult === 'purchased') this.status = 'owned'
    return this.purchaseResult
  }

  async restorePurchase(): Promise<RestoreResult> {
    if (this.restoreFailure) return this.restoreFailure
    if (this.hasEarlierPurchase) this.status = 'owned'
    return this.status === 'owned' ? 'restored' : 'none'
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const { status } = this
    return status === 'unknown'
      ? { status }
      : { status, transactionId: TRANSACTION_ID }
  }

  async finishTransaction(transactionId: string): Promise<void> {
    this.finishedTransactionIds.add(transactionId)
  }

  /** Simulates an approved Ask to Buy (`owned`) or a refund (`revoked`). */
  reportChange(status: 'owned' | 'revoked'): void {
    this.status = status
    this.changes.emit()
  }
}
