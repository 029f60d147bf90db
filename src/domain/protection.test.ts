import fc from 'fast-check'
import { createPet } from '../../dev/sample_data/records'
import {
  createHistory,
  dateArbitrary,
  leadDaysArbitrary,
  stepDays,
  treatmentsArbitrary
} from '../../tests/support/arbitraries'
import { createDose, TODAY } from '../../tests/support/test_device'
import { COVER_TYPES, type CoverType } from './product'
import {
  areAllProtected,
  findCoverage,
  getPetStatus,
  getProtection,
  sortBySoonestDue
} from './protection'
import type { Treatment } from './treatment'

function getReferenceExpiry(treatment: Treatment) {
  return stepDays(treatment.givenDate, treatment.protectionDaysSnapshot)
}

function findReferenceCurrent(treatments: Treatment[], coverType: CoverType) {
  const getSortKey = (item: Treatment) =>
    [getReferenceExpiry(item), item.givenDate, item.createdAt, item.id].join(
      ' '
    )
  return treatments
    .filter(({ coversSnapshot }) => coversSnapshot.includes(coverType))
    .sort((left, right) => (getSortKey(left) > getSortKey(right) ? -1 : 1))[0]
}

function listReferenceExpiries(treatments: Treatment[]) {
  return COVER_TYPES.flatMap(
    (type) => findReferenceCurrent(treatments, type) ?? []
  ).map(getReferenceExpiry)
}

function getReferenceStatus(expiry: string, today: string, leadDays: number) {
  if (today > expiry) return 'overdue'
  return stepDays(today, leadDays) >= expiry ? 'expiringSoon' : 'protected'
}

test('the current treatment has the latest expiry, then givenDate, createdAt and id', () => {
  fc.assert(
    fc.property(
      treatmentsArbitrary,
      fc.constantFrom(...COVER_TYPES),
      (treatments, coverType) => {
        const coverage = findCoverage(
          createHistory(treatments).treatments,
          coverType
        )
        expect(coverage?.treatment).toBe(
          findReferenceCurrent(treatments, coverType)
        )
      }
    )
  )
})

test('status and daysLeft match a day-by-day count', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({ min: -20, max: 20 }),
      leadDaysArbitrary,
      (today, daysLeft, leadDays) => {
        const expiry = stepDays(today, daysLeft)
        expect(getProtection(expiry, { today, leadDays })).toEqual({
          daysLeft,
          status: getReferenceStatus(expiry, today, leadDays)
        })
      }
    )
  )
})

test('a pet has the worst status of its logged types', () => {
  fc.assert(
    fc.property(
      treatmentsArbitrary,
      dateArbitrary,
      leadDaysArbitrary,
      (treatments, today, leadDays) => {
        const statuses: string[] = listReferenceExpiries(treatments).map(
          (expiry) => getReferenceStatus(expiry, today, leadDays)
        )
        const worst = ['overdue', 'expiringSoon', 'protected'].find((status) =>
          statuses.includes(status)
        )
        expect(
          getPetStatus(createHistory(treatments).treatments, {
            today,
            leadDays
          })
        ).toBe(worst ?? 'noRecord')
      }
    )
  )
})

test('pets are ordered soonest due first, and those without a record last', () => {
  fc.assert(
    fc.property(
      fc.array(treatmentsArbitrary, { maxLength: 4 }),
      (treatmentLists) => {
        const histories = treatmentLists.map((treatments, index) =>
          createHistory(treatments, createPet({ id: `pet-${index}` }))
        )
        const dueDates = sortBySoonestDue(histories).map(
          ({ treatments }) =>
            listReferenceExpiries(treatments).sort()[0] ?? 'none'
        )
        expect(dueDates).toEqual([...dueDates].sort())
      }
    )
  )
})

test.each([
  [['heartworm' as const], false],
  [[...COVER_TYPES], true]
])(
  'areAllProtected with a current dose for %j is %s',
  (coversSnapshot, expected) => {
    const history = createHistory([createDose(0, { coversSnapshot })])
    expect(areAllProtected([history], { today: TODAY, leadDays: 3 })).toBe(
      expected
    )
  }
)
