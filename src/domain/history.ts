import type { CalendarDate } from './calendar_date'
import { memoizeByIdentity } from './memoize'
import { compareNewestFirst, type PetHistory } from './pet_document'
import { findProduct, type Product } from './product'
import { findNextDue, listCoverages } from './protection'
import type { Treatment } from './treatment'

const RECENT_PRODUCT_COUNT = 3

/** Lists the newest treatment of each product, newest first. */
const listNewestPerProduct = memoizeByIdentity(
  (treatments: Treatment[]): Treatment[] => {
    const newestByProductId = new Map<string, Treatment>()
    for (const treatment of treatments) {
      if (!newestByProductId.has(treatment.productId)) {
        newestByProductId.set(treatment.productId, treatment)
      }
    }
    return [...newestByProductId.values()]
  }
)

/** Lists product ids, most recently used first. */
export function listUsedProductIds(treatments: Treatment[]): string[] {
  return listNewestPerProduct(treatments).map(({ productId }) => productId)
}

/** Returns the product if it still exists and suits the pet's species. */
export function findRepeatableProduct(
  { pet }: PetHistory,
  products: Product[],
  productId: string
): Product | undefined {
  const product = findProduct(products, productId)
  return product?.species.includes(pet.species) ? product : undefined
}

export function findProductDueNext(
  history: PetHistory,
  products: Product[]
): Product | undefined {
  const productId = findNextDue(history.treatments)?.treatment.productId
  return productId === undefined
    ? undefined
    : findRepeatableProduct(history, products, productId)
}

/** Lists the history rows that offer "Log again today". */
export function listRepeatableTreatments(
  history: PetHistory,
  products: Product[]
): Treatment[] {
  const currentProductIds = listCoverages(history.treatments).map(
    ({ treatment }) => treatment.productId
  )
  return listNewestPerProduct(history.treatments).filter(
    ({ productId }, index) =>
      (index < RECENT_PRODUCT_COUNT || currentProductIds.includes(productId)) &&
      findRepeatableProduct(history, products, productId)
  )
}

/** `treatments` is newest first, so the search stops at the first earlier date. */
export function findDose(
  treatments: Treatment[],
  productId: string,
  date: CalendarDate
): Treatment | undefined {
  for (const treatment of treatments) {
    if (treatment.givenDate < date) break
    if (treatment.givenDate === date && treatment.productId === productId) {
      return treatment
    }
  }
  return undefined
}

/** Returns the latest treatment of the same product before `dose` that has a note. */
export function findLastNote(
  treatments: Treatment[],
  dose: Pick<Treatment, 'id' | 'productId' | 'givenDate' | 'createdAt'>
): Treatment | undefined {
  return treatments.find(
    (treatment) =>
      treatment.notes !== undefined &&
      treatment.productId === dose.productId &&
      treatment.id !== dose.id &&
      compareNewestFirst(dose, treatment) < 0
  )
}
