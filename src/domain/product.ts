import { array, object, string } from 'yup'
import builtInProducts from './built_in_products.json'
import type { Species } from './pet'
import type { RecordMetadata } from './record'
import { createTextSchema } from './validation'

export const COVER_TYPES = ['flea', 'tick', 'heartworm'] as const
export type CoverType = (typeof COVER_TYPES)[number]

export type DosageForm = 'chew' | 'topical' | 'injection' | 'collar'

export const MAX_PROTECTION_DAYS = 365
const MAX_PRODUCT_NAME_LENGTH = 60

export interface Product {
  id: string
  name: string
  species: Species[]
  covers: CoverType[]
  protectionDays: number
  builtIn: boolean
  dosageForm?: DosageForm
  /** Names of the same product in other markets. */
  aliases?: string[]
}

export interface CustomProduct extends RecordMetadata<'product'>, Product {
  builtIn: false
  deleted: false
}

export interface ProductTombstone extends RecordMetadata<'product'> {
  deleted: true
}

/** Treatments refer to these ids, so an id never changes. */
export const BUILT_IN_PRODUCTS = builtInProducts as Product[]

export interface CustomProductFormValues {
  name: string
  covers: CoverType[]
  protectionDays: string
}

export function isProtectionDays(value: unknown): value is number {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 1 &&
    value <= MAX_PROTECTION_DAYS
  )
}

export const customProductFormSchema = object({
  name: createTextSchema(
    MAX_PRODUCT_NAME_LENGTH,
    'productNameTooLong'
  ).required('productNameRequired'),
  covers: array().min(1, 'coversRequired'),
  protectionDays: string()
    .trim()
    .test('range', 'protectionDaysInvalid', (text = '') => {
      return /^\d+$/.test(text) && isProtectionDays(Number(text))
    })
})

export function findProduct(
  products: Product[],
  productId: string
): Product | undefined {
  return products.find((product) => product.id === productId)
}
