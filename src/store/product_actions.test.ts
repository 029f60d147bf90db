import { createTestServices, loadStore } from '../../tests/support/test_device'
import {
  BUILT_IN_PRODUCTS,
  type CustomProductFormValues
} from '../domain/product'
import { addCustomProduct, deleteCustomProduct } from './product_actions'

const values: CustomProductFormValues = {
  name: ' Spray ',
  covers: ['tick', 'flea'],
  protectionDays: '14'
}

test('a custom product is stored with the species of the pet', async () => {
  const services = createTestServices()
  await addCustomProduct(await loadStore(services), 'cat', values)
  expect((await loadStore(services)).getState().products.at(-1)).toMatchObject({
    name: 'Spray',
    species: ['cat'],
    covers: ['flea', 'tick'],
    protectionDays: 14
  })
})

test.each([
  ['cat', true],
  ['dog', false]
] as const)(
  'an identical cat product is reused for a %s: %s',
  async (species, expected) => {
    const store = await loadStore(createTestServices())
    const first = await addCustomProduct(store, 'cat', values)
    const second = await addCustomProduct(store, species, {
      ...values,
      name: 'SPRAY'
    })
    expect(second.id === first.id).toBe(expected)
  }
)

test('a deleted custom product is no longer listed', async () => {
  const store = await loadStore(createTestServices())
  const { id } = await addCustomProduct(store, 'cat', values)
  await deleteCustomProduct(store, id)
  expect(store.getState().products).toEqual(BUILT_IN_PRODUCTS)
})
