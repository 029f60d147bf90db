import { addDays, type CalendarDate } from '../../src/domain/calendar_date'
import type { DataRecord } from '../../src/domain/data_record'
import { BUILT_IN_PRODUCTS } from '../../src/domain/product'
import { createPet, createTreatment } from './records'

const PET_NAMES = [
  'Biscuit',
  'Miso',
  'Nova',
  'Pixel',
  'Juno',
  'Olive',
  'Tofu',
  'Ziggy',
  'Maple',
  'Éclair'
]
const NOTE_SENTENCES = [
  'With food.',
  'No reaction.',
  'Vomited after two hours, then ate normally.',
  'Œil gauche un peu rouge le lendemain.',
  'Weight: 11.4 kg.',
  'Spat some out, so I hid the rest in cheese.',
  'Found a tick behind the left ear after the walk.'
]
const HISTORY_DAYS = 3650

/** Returns a seeded generator of integers from 0 to `limit` - 1. */
export function createRandom(seed: number): (limit: number) => number {
  let state = seed
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return Math.floor((state / 2 ** 32) * limit)
  }
}

export interface DatasetOptions {
  today: CalendarDate
  petCount: number
  treatmentCount: number
  seed: number
}

/** Generates up to ten years of history. About half of the doses have a note. */
export function generateDataset({
  today,
  petCount,
  treatmentCount,
  seed
}: DatasetOptions): DataRecord[] {
  const getRandomInteger = createRandom(seed)
  const pickItem = <Item>(items: Item[]): Item =>
    items[getRandomInteger(items.length)] as Item
  const createId = (): string =>
    'xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      getRandomInteger(16).toString(16)
    )
  const dosesPerPet = treatmentCount / petCount
  const intervalDays = Math.min(30, HISTORY_DAYS / dosesPerPet)

  return Array.from({ length: petCount }, (_, petIndex) => {
    const name = PET_NAMES[petIndex % PET_NAMES.length]
    const pet = createPet({
      id: createId(),
      name: petIndex < PET_NAMES.length ? name : `${name} ${petIndex}`,
      species: petIndex % 3 === 1 ? 'cat' : 'dog',
      createdAt: petIndex + 1
    })
    const speciesProducts = BUILT_IN_PRODUCTS.filter(({ species }) =>
      species.includes(pet.species)
    )
    const products = [pickItem(speciesProducts), pickItem(speciesProducts)]
    const newestDaysAgo = 1 + getRandomInteger(34)
    const treatments = Array.from({ length: dosesPerPet }, (_, doseIndex) => {
      const givenDate = addDays(
        today,
        -newestDaysAgo - Math.round(doseIndex * intervalDays)
      )
      const sentences = Array.from(
        { length: Math.max(0, getRandomInteger(8) - 3) },
        () => pickItem(NOTE_SENTENCES)
      )
      return createTreatment(pet.id, pickItem(products).name, givenDate, {
        id: createId(),
        lotNumber: `0A${getRandomInteger(10_000)}`,
        notes: sentences.join(' ') || undefined
      })
    })
    return [pet, ...treatments]
  }).flat()
}
