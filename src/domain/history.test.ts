import { createPet } from '../../dev/sample_data/records'
import { createHistory } from '../../tests/support/arbitraries'
import { createDose } from '../../tests/support/test_device'
import {
  findLastNote,
  findProductDueNext,
  listRepeatableTreatments
} from './history'
import { BUILT_IN_PRODUCTS } from './product'
import type { Treatment } from './treatment'

function listRepeatable(treatments: Treatment[], pet = createPet()) {
  return listRepeatableTreatments(
    createHistory(treatments, pet),
    BUILT_IN_PRODUCTS
  )
}

const recentDoses = ['p01', 'p02', 'p03'].map((productId, index) =>
  createDose(index, { productId })
)

test('history is ordered by givenDate, then createdAt, newest first', () => {
  const expected = [
    createDose(0, { id: 'a', createdAt: 2 }),
    createDose(0, { id: 'b', createdAt: 1 }),
    createDose(1, { id: 'c', createdAt: 3 })
  ]
  expect(createHistory([...expected].reverse()).treatments).toEqual(expected)
})

test('only the newest row of a product is repeatable', () => {
  expect(listRepeatable([createDose(40), createDose(10)])).toEqual([
    createDose(10)
  ])
})

test('a fourth product that is not current is not repeatable', () => {
  expect(listRepeatable([...recentDoses, createDose(9)])).toEqual(recentDoses)
})

test('a fourth product that is current for a type is repeatable', () => {
  const fleaDose = createDose(9, { coversSnapshot: ['flea'] })
  expect(listRepeatable([...recentDoses, fleaDose])).toContain(fleaDose)
})

test('a product for another species is not repeatable', () => {
  expect(
    listRepeatable([createDose(1)], createPet({ species: 'cat' }))
  ).toEqual([])
})

test('the product due next has the earliest expiry', () => {
  const history = createHistory([
    createDose(1),
    createDose(40, { productId: 'p01', coversSnapshot: ['flea'] })
  ])
  expect(findProductDueNext(history, BUILT_IN_PRODUCTS)?.id).toBe('p01')
})

test('the last note is the latest earlier note for the same product', () => {
  const dose = createDose(10, { notes: 'own' })
  const { treatments } = createHistory([
    createDose(0, { notes: 'later' }),
    dose,
    createDose(20, { notes: 'other product', productId: 'p01' }),
    createDose(30),
    createDose(40, { notes: 'expected' }),
    createDose(50, { notes: 'older' })
  ])
  expect(findLastNote(treatments, dose)?.notes).toBe('expected')
})
