import fc from 'fast-check'
import { createPet, createTreatment } from '../../dev/sample_data/records'
import {
  createHistory,
  leadDaysArbitrary,
  stepDays
} from '../../tests/support/arbitraries'
import { createDose, dog, TODAY } from '../../tests/support/test_device'
import type { PetHistory } from '../domain/pet_document'
import { COVER_TYPES } from '../domain/product'
import {
  areAllProtected,
  findNextDue,
  getPetStatus,
  getProtection,
  sortBySoonestDue
} from '../domain/protection'
import { resolveSettings, type Settings } from '../domain/settings'
import { formatDaysLeft } from '../i18n/labels'
import { getTranslator } from '../i18n/translator'
import { createWidgetTimeline } from './widget_timeline'

function listSnapshots(
  histories: PetHistory[],
  {
    unlocked = true,
    ...settings
  }: Partial<Settings> & { unlocked?: boolean } = {}
) {
  return createWidgetTimeline({
    histories,
    entitlement: { unlocked },
    settings: { ...resolveSettings(undefined, 'en'), ...settings },
    today: TODAY,
    timeZone: 'America/New_York'
  }).map(({ snapshot }) => snapshot)
}

const doseArbitrary = fc.record({
  givenDate: fc.integer({ min: -40, max: 0 }).map((n) => stepDays(TODAY, n)),
  protectionDaysSnapshot: fc.constantFrom(1, 30, 45, 84),
  coversSnapshot: fc.oneof(
    fc.constant([...COVER_TYPES]),
    fc.subarray([...COVER_TYPES], { minLength: 1 })
  )
})

/** The first pet has a treatment; the others can have none. */
const householdArbitrary = fc
  .tuple(
    fc.array(doseArbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(fc.array(doseArbitrary, { maxLength: 4 }), { maxLength: 3 })
  )
  .map(([firstDoses, otherDoses]) =>
    [firstDoses, ...otherDoses].map((doses, index) => {
      const pet = createPet({ id: `pet-${index}`, name: `Pet ${index}` })
      const treatments = doses.map((fields, doseIndex) =>
        createTreatment(pet.id, 'NexGard', fields.givenDate, {
          ...fields,
          id: `dose-${doseIndex}`,
          productNameSnapshot: `Product ${index}.${doseIndex}`
        })
      )
      return createHistory(treatments, pet)
    })
  )

/** Derives what the Pets tab shows when the app is opened on `today`. */
function getAppStatus(
  histories: PetHistory[],
  today: string,
  leadDays: number
) {
  const options = { today, leadDays }
  const [{ pet, treatments }] = sortBySoonestDue(histories)
  const link = { target: 'pet', petId: pet.id }
  if (areAllProtected(histories, options))
    return { state: 'allProtected', link }
  const { expiryDate, treatment } = findNextDue(treatments)
  const { daysLeft } = getProtection(expiryDate, options)
  return {
    state: getPetStatus(treatments, options),
    pet: { name: pet.name },
    title: formatDaysLeft(getTranslator('en'), daysLeft),
    detail: treatment.productNameSnapshot,
    link
  }
}

test('the snapshots of today and the next 30 days equal the status in the app', () => {
  fc.assert(
    fc.property(
      householdArbitrary,
      leadDaysArbitrary,
      (histories, leadDays) => {
        const expected = Array.from({ length: 31 }, (_, dayIndex) =>
          getAppStatus(histories, stepDays(TODAY, dayIndex), leadDays)
        )
        expect(
          listSnapshots(histories, { leadDays }).slice(0, -1)
        ).toMatchObject(expected)
      }
    ),
    { numRuns: 300 }
  )
})

test('"All protected" names the next pet and its date', () => {
  const dose = createDose(6, { coversSnapshot: [...COVER_TYPES] })
  expect(listSnapshots([createHistory([dose])])[0]).toMatchObject({
    title: 'All protected',
    detail: 'Next: Biscuit, Feb\u00A03'
  })
})

test('the last snapshot gives only the pet and the due date with its year', () => {
  expect(listSnapshots([createHistory([createDose(0)])]).at(-1)).toEqual({
    state: 'dueDate',
    pet: { id: dog.id, name: 'Biscuit', species: 'dog' },
    title: 'Due Feb\u00A09,\u00A02027',
    link: { target: 'pet', petId: dog.id }
  })
})

test.each([
  ['no pet', []],
  ['no treatment', [createHistory([])]]
])('with %s, one snapshot prompts for a dose', (_name, histories) => {
  expect(listSnapshots(histories)).toMatchObject([
    { title: 'No doses yet', link: { target: 'pets' } }
  ])
})

test('while locked, one snapshot without pet data opens the Unlock sheet', () => {
  const histories = [createHistory([createDose(28)])]
  expect(listSnapshots(histories, { unlocked: false })).toEqual([
    {
      state: 'locked',
      title: 'Widget locked',
      detail: 'Tap to unlock',
      link: { target: 'unlock' }
    }
  ])
})

test('no snapshot holds a note', () => {
  const histories = [createHistory([createDose(28, { notes: 'Vomited' })])]
  expect(JSON.stringify(listSnapshots(histories))).not.toContain('Vomited')
})

test('French snapshots use French plurals', () => {
  const histories = [createHistory([createDose(28)])]
  const titles = listSnapshots(histories, { language: 'fr' }).map(({ title }) =>
    title.replace(/\s/g, ' ')
  )
  expect(titles.slice(0, 4)).toEqual([
    '2 jours',
    '1 jour',
    'Aujourd’hui',
    '1 jour de retard'
  ])
})
