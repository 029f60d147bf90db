import { FakeBilling } from '../../../dev/fakes/fake_billing'
import { createStoreKitBilling, UNLOCK_PRODUCT_ID } from './store_kit_billing'

const TRANSACTION = { id: '7', isVerified: true, isRevoked: false }

function createSimulatedStoreKit() {
  const transactions = []
  return {
    transactions,
    getDisplayPrice: jest.fn(async () => '$4.99'),
    purchaseProduct: jest.fn(async () => {
      transactions.push(TRANSACTION)
      return 'verified'
    }),
    syncTransactions: jest.fn(async () => 'completed'),
    listTransactions: jest.fn(async () => transactions),
    finishTransaction: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() }))
  }
}

describe.each([
  ['FakeBilling', () => new FakeBilling()],
  ['StoreKit billing', () => createStoreKitBilling(createSimulatedStoreKit())]
])('the contract on %s', (_name, createBilling) => {
  test('the price comes from the store', async () => {
    expect(await createBilling().getProduct()).toEqual({
      displayPrice: '$4.99'
    })
  })

  test('the entitlement is unknown before a purchase', async () => {
    expect(await createBilling().getEntitlement()).toEqual({
      status: 'unknown'
    })
  })

  test('a purchase gives the entitlement', async () => {
    const billing = createBilling()
    expect(await billing.purchaseProduct()).toBe('purchased')
    expect(await billing.getEntitlement()).toMatchObject({ status: 'owned' })
  })

  test('a restore without a purchase finds none', async () => {
    expect(await createBilling().restorePurchase()).toBe('none')
  })

  test('a restore after a purchase finds it', async () => {
    const billing = createBilling()
    await billing.purchaseProduct()
    expect(await billing.restorePurchase()).toBe('restored')
  })
})

describe('StoreKit billing', () => {
  let storeKit
  let billing

  beforeEach(() => {
    storeKit = createSimulatedStoreKit()
    billing = createStoreKitBilling(storeKit)
  })

  test('it buys the unlock product', async () => {
    await billing.purchaseProduct()
    expect(storeKit.purchaseProduct).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID)
  })

  test('an unknown product has no price', async () => {
    storeKit.getDisplayPrice.mockResolvedValue(null)
    await expect(billing.getProduct()).rejects.toThrow(UNLOCK_PRODUCT_ID)
  })

  test.each([
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'failed'],
    ['unavailable', 'failed']
  ])(
    'the native result %s becomes %s',
    async (nativeResult, expectedResult) => {
      storeKit.purchaseProduct.mockResolvedValue(nativeResult)
      expect(await billing.purchaseProduct()).toBe(expectedResult)
    }
  )

  test('a rejected purchase is failed', async () => {
    storeKit.purchaseProduct.mockRejectedValue(new Error('Network error'))
    expect(await billing.purchaseProduct()).toBe('failed')
  })

  test('a cancelled sign-in is a cancelled restore', async () => {
    storeKit.syncTransactions.mockResolvedValue('cancelled')
    expect(await billing.restorePurchase()).toBe('cancelled')
  })

  test('a rejected restore is failed', async () => {
    storeKit.syncTransactions.mockRejectedValue(new Error('Network error'))
    expect(await billing.restorePurchase()).toBe('failed')
  })

  test.each([
    [
      'an unverified transaction',
      [{ ...TRANSACTION, isVerified: false }],
      'unknown'
    ],
    ['a refund', [{ ...TRANSACTION, isRevoked: true }], 'revoked'],
    [
      'a refund and a valid purchase',
      [{ ...TRANSACTION, isRevoked: true }, TRANSACTION],
      'owned'
    ]
  ])('the entitlement for %s', async (_name, transactions, expectedStatus) => {
    storeKit.transactions.push(...transactions)
    expect(await billing.getEntitlement()).toMatchObject({
      status: expectedStatus
    })
  })
})
