import { listUsedProductIds } from './history'
import type { PetHistory } from './pet_document'
import { findProduct, type Product } from './product'
import { compareStrings, foldText } from './text'

export interface ProductChoices {
  /** Most recently used first. */
  usedProducts: Product[]
  /** In alphabetical order. */
  otherProducts: Product[]
}

function foldProductName(name: string): string {
  return foldText(name).replace(/[\s\-\u2010-\u2015®™]/g, '')
}

/** Every word must occur in one name, so "frontline dog" finds its product. */
function matchesQuery(product: Product, queryWords: string[]): boolean {
  return [product.name, ...(product.aliases ?? [])].some((name) =>
    queryWords.every((word) => foldProductName(name).includes(word))
  )
}

/** Lists only products for the pet's species: some dog products kill cats. */
export function searchProducts(
  products: Product[],
  { pet, treatments }: PetHistory,
  query: string
): ProductChoices {
  const queryWords = query.split(/\s+/).map(foldProductName)
  const matches = products.filter(
    (product) =>
      product.species.includes(pet.species) && matchesQuery(product, queryWords)
  )
  const usedIds = listUsedProductIds(treatments)
  return {
    usedProducts: usedIds.flatMap((id) => findProduct(matches, id) ?? []),
    otherProducts: matches
      .filter((product) => !usedIds.includes(product.id))
      .sort((left, right) =>
        compareStrings(foldText(left.name), foldText(right.name))
      )
  }
}

export function findIdenticalProduct(
  products: Product[],
  candidate: Product
): Product | undefined {
  return products.find(
    (product) =>
      foldProductName(product.name) === foldProductName(candidate.name) &&
      product.protectionDays === candidate.protectionDays &&
      product.covers.join() === candidate.covers.join() &&
      candidate.species.every((species) => product.species.includes(species))
  )
}
