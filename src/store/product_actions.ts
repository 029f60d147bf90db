import { v4 as createUuid } from 'uuid'
import type { Species } from '../domain/pet'
import {
  COVER_TYPES,
  type CustomProduct,
  type CustomProductFormValues,
  type Product
} from '../domain/product'
import { findIdenticalProduct } from '../domain/product_search'
import { createUpdateTimestamp } from '../domain/record'
import type { AppStore } from './app_store'
import { commitHouseholdRecords } from './commit_records'

/** Returns the new product, or an identical one that already exists. */
export function addCustomProduct(
  store: AppStore,
  species: Species,
  values: CustomProductFormValues
): Promise<Product> {
  return store.enqueue(async () => {
    const product: CustomProduct = {
      kind: 'product',
      id: createUuid(),
      name: values.name.trim(),
      species: [species],
      covers: COVER_TYPES.filter((type) => values.covers.includes(type)),
      protectionDays: Number(values.protectionDays),
      builtIn: false,
      updatedAt: store.services.clock.getTimestamp(),
      deleted: false
    }
    const identical = findIdenticalProduct(store.getState().products, product)
    if (identical) return identical
    await commitHouseholdRecords(store, [product])
    return product
  })
}

/** Treatments keep their snapshot of the product. */
export function deleteCustomProduct(
  store: AppStore,
  productId: string
): Promise<void> {
  return store.enqueue(async () => {
    const { householdRecords } = store.getState()
    const stored = householdRecords.find(({ id }) => id === productId)
    const timestamp = store.services.clock.getTimestamp()
    await commitHouseholdRecords(store, [
      {
        kind: 'product',
        id: productId,
        updatedAt: createUpdateTimestamp(timestamp, stored),
        deleted: true
      }
    ])
  })
}
