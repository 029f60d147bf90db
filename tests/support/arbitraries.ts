import fc from 'fast-check'
import { createPet, createTreatment } from '../../dev/sample_data/records'
import {
  createPetDocument,
  type PetHistory
} from '../../src/domain/pet_document'
import { COVER_TYPES } from '../../src/domain/product'
import type { Treatment } from '../../src/domain/treatment'

/** Steps one day at a time, and shares no code with the app's date arithmetic. */
export function stepDays(date: string, dayCount: number) {
  const cursor = new Date(date)
  for (let index = 0; index < Math.abs(dayCount); index += 1) {
    cursor.setUTCDate(cursor.getUTCDate() + Math.sign(dayCount))
  }
  return cursor.toISOString().slice(0, 10)
}

export function createHistory(
  treatments: Treatment[],
  pet = createPet()
): PetHistory {
  return { ...createPetDocument(treatments), pet }
}

/** The range includes February 29, 2028. */
export const dateArbitrary = fc
  .integer({ min: 0, max: 800 })
  .map((dayCount) => stepDays('2027-01-01', dayCount))

export const leadDaysArbitrary = fc.integer({ min: 1, max: 14 })

/** Draws from few values, so that expiry, givenDate and createdAt often tie. */
export const treatmentsArbitrary = fc
  .array(
    fc.record({
      givenDate: fc
        .constantFrom(0, 30, 60, 335, 365, 395)
        .map((dayCount) => stepDays('2027-01-01', dayCount)),
      protectionDaysSnapshot: fc.constantFrom(1, 30, 60, 365),
      coversSnapshot: fc.subarray([...COVER_TYPES], { minLength: 1 }),
      createdAt: fc.integer({ min: 1, max: 2 })
    })
  )
  .map((fieldSets) =>
    fieldSets.map((fields, index) =>
      createTreatment('biscuit', 'NexGard', fields.givenDate, {
        ...fields,
        id: `dose-${index}`
      })
    )
  )

/** Mixes arbitrary code points with those that folding or escaping changes. */
export const unicodeTextArbitrary = fc.string({
  maxLength: 500,
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'oeœÉßİΣ’ \n"\\<&', '\u0301', '👨‍👩‍👧‍👦')
  )
})
