import { addDays, type CalendarDate } from '../../src/domain/calendar_date'
import type { DataRecord } from '../../src/domain/data_record'
import type { Treatment } from '../../src/domain/treatment'
import { formatDate } from '../../src/i18n/date_formats'
import { createPet, createTreatment } from './records'

type Dose = [productName: string, daysAgo: number, fields?: Partial<Treatment>]

function createDoses(
  petId: string,
  today: CalendarDate,
  doses: Dose[]
): Treatment[] {
  return doses.map(([productName, daysAgo, fields]) =>
    createTreatment(petId, productName, addDays(today, -daysAgo), fields)
  )
}

/** A dog who is Expiring Soon, with notes. */
export function createBiscuit(today: CalendarDate): DataRecord[] {
  const pet = createPet({ breed: 'Beagle' })
  const formatDaysAgo = (daysAgo: number): string =>
    formatDate(addDays(today, -daysAgo), 'en')
  return [
    pet,
    ...createDoses(pet.id, today, [
      [
        'Heartgard Plus',
        28,
        {
          lotNumber: '0A4417',
          notes: `With food. Weight: 11.4 kg\n${formatDaysAgo(26)}: a little sleepy, fine by evening.`
        }
      ],
      ['Bravecto Chews', 51],
      ['Heartgard Plus', 58, { lotNumber: '0A4417', notes: 'No reaction' }],
      ['Heartgard Plus', 88, { lotNumber: '0A3902' }],
      ['Heartgard Plus', 119, { lotNumber: '0A3902' }],
      ['Bravecto Chews', 135, { lotNumber: 'U121C' }],
      [
        'Heartgard Plus',
        149,
        {
          lotNumber: '0A3902',
          notes: `Vomited after 3 hours. Called the clinic, they said no second dose.\n${formatDaysAgo(147)}: back to normal.`
        }
      ],
      [
        'Bravecto Chews',
        219,
        {
          lotNumber: 'U118B',
          notes:
            'Given on an empty stomach. Vomited once in the night. Give with dinner next time.'
        }
      ]
    ])
  ]
}

/** A dog who is Protected for every cover type. */
export function createNova(today: CalendarDate): DataRecord[] {
  const pet = createPet({
    id: 'nova-e',
    name: 'Nova',
    breed: 'Border collie',
    createdAt: 3
  })
  return [
    pet,
    ...createDoses(pet.id, today, [
      ['Simparica Trio', 6],
      ['Simparica Trio', 36],
      ['Simparica Trio', 66]
    ])
  ]
}

/** A cat who is Overdue and has no tick record. */
function createMiso(today: CalendarDate): DataRecord[] {
  const pet = createPet({
    id: 'miso-e',
    name: 'Miso',
    species: 'cat',
    breed: 'Siamese',
    createdAt: 2
  })
  return [
    pet,
    ...createDoses(pet.id, today, [
      ['Revolution for Cats', 33],
      ['Revolution for Cats', 68, { notes: 'Applied to the neck' }]
    ])
  ]
}

export function createHousehold(today: CalendarDate): DataRecord[] {
  return [...createBiscuit(today), ...createMiso(today), ...createNova(today)]
}

/** The longest text of every field, and the extremes of the timeline. */
export function createExtremes(today: CalendarDate): DataRecord[] {
  const pet = createPet({
    id: 'extremes',
    name: 'Sir Bartholomew Fluffington of Rockville',
    breed: 'Nova Scotia Duck Tolling Retriever and Bernese mountain dog'
  })
  const customFields = {
    productId: 'custom',
    productNameSnapshot:
      'Compounded antiparasitic oral suspension from the pharmacy',
    protectionDaysSnapshot: 1
  }
  return [
    pet,
    ...createDoses(pet.id, today, [
      [
        'NexGard',
        0,
        {
          ...customFields,
          coversSnapshot: ['flea'],
          lotNumber: '000123456789ABCDEFGHIJKLMNOPQR',
          notes: 'W'.repeat(500)
        }
      ],
      ['ProHeart 12', 100],
      ['Credelio', 395]
    ])
  ]
}
