import { createPet } from '../../dev/sample_data/records'
import { createHistory } from '../../tests/support/arbitraries'
import { createDose } from '../../tests/support/test_device'
import type { Species } from './pet'
import { BUILT_IN_PRODUCTS } from './product'
import { searchProducts } from './product_search'

function searchNames(species: Species, query: string) {
  const history = createHistory([], createPet({ species }))
  return searchProducts(BUILT_IN_PRODUCTS, history, query).otherProducts.map(
    ({ name }) => name
  )
}

test('the library has 28 products with distinct ids', () => {
  expect(new Set(BUILT_IN_PRODUCTS.map(({ id }) => id)).size).toBe(28)
})

test('a dog product is never listed for a cat', () => {
  expect(searchNames('cat', 'advantix')).toEqual([])
})

test.each<[Species, string, string]>([
  ['dog', 'SIMPARICA-trio', 'Simparica Trio'],
  ['dog', 'héart gard', 'Heartgard Plus'],
  ['dog', 'frontline dog', 'Frontline Plus for Dogs'],
  ['dog', 'Heartgard® Plus', 'Heartgard Plus'],
  ['dog', 'advocate', 'Advantage Multi for Dogs'],
  ['cat', 'spot on', 'Bravecto Topical for Cats']
])('for a %s, %j finds %s', (species, query, expected) => {
  expect(searchNames(species, query)).toEqual([expected])
})

test('used products are listed apart, most recent first', () => {
  const history = createHistory([
    createDose(9, { productId: 'p01' }),
    createDose(1)
  ])
  const choices = searchProducts(BUILT_IN_PRODUCTS, history, '')
  expect(choices.usedProducts.map(({ id }) => id)).toEqual(['p09', 'p01'])
  expect(choices.otherProducts).toHaveLength(16)
})
