import type { StoreKitModule } from '../../../modules/store-kit/store_kit_module'
import type { Billing, StoreEntitlement } from './billing'

/** The non-consumable in App Store Connect and in Pawrasol.storekit. */
export const UNLOCK_PRODUCT_ID = 'pawrasol.unlock'

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const transactions = await storeKit.listTransactions(UNLOCK_PRODUCT_ID)
    const verified = transactions.filter(({ isVerified }) => isVerified)
    const transaction =
      verified.find(({ isRevoked }) => !isRevoked) ?? verified[0]
    if (!transaction) return { status: 'unknown' }
    return {
      status: transaction.isRevoked ? 'revoked' : 'owned',
      transactionId: transaction.id
    }
  }

  async function isOwned(): Promise<boolean> {
    return (await getEntitlement()).status === 'owned'
  }

  return {
    getEntitlement,

    async getProduct() {
      const displayPrice = await storeKit.getDisplayPrice(UNLOCK_PRODUCT_ID)
      if (!displayPrice) {
        throw new Error(
          `StoreKit has no product with id "${UNLOCK_PRODUCT_ID}"`
        )
      }
      return { displayPrice }
    },

    async purchaseProduct() {
      try {
        const result = await storeKit.purchaseProduct(UNLOCK_PRODUCT_ID)
        if (result === 'pending' || result === 'cancelled') return result
        return result === 'verified' ? 'purchased' : 'failed'
      } catch {
        return 'failed'
      }
    },

    async restorePurchase() {
      try {
        if ((await storeKit.syncTransactions()) === 'cancelled')
          return 'cancelled'
        return (await isOwned()) ? 'restored' : 'none'
      } catch {
        return 'failed'
      }
    },

    finishTransaction: (transactionId) =>
      storeKit.finishTransaction(transactionId),

    onEntitlementChange(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener)
      return () => subscription.remove()
    }
  }
}
