import type { CalendarDate } from '../../src/domain/calendar_date'
import { isPetRecord, type DataRecord } from '../../src/domain/data_record'
import type { Pet } from '../../src/domain/pet'
import { getPetId } from '../../src/domain/pet_document'
import { BUILT_IN_PRODUCTS } from '../../src/domain/product'
import { serializeRecordFile } from '../../src/domain/record_file'
import {
  createProductSnapshot,
  type Treatment
} from '../../src/domain/treatment'
import { getPetKey, STORAGE_KEYS } from '../../src/store/record_storage'
import type { FakeServices } from '../fakes/fake_services'
import type { MemoryStorage } from '../fakes/memory_storage'

export function createPet(fields: Partial<Pet> = {}): Pet {
  return {
    kind: 'pet',
    id: 'biscuit',
    name: 'Biscuit',
    species: 'dog',
    createdAt: 1,
    updatedAt: 1,
    deleted: false,
    ...fields
  }
}

/** `productName` is the name of a built-in product. */
export function createTreatment(
  petId: string,
  productName: string,
  givenDate: CalendarDate,
  fields: Partial<Treatment> = {}
): Treatment {
  const product = BUILT_IN_PRODUCTS.find(({ name }) => name === productName)
  if (!product) throw new Error(`No built-in product has name "${productName}"`)
  const timestamp = Date.parse(givenDate)
  return {
    kind: 'treatment',
    id: `${petId}-${product.id}-${givenDate}`,
    petId,
    ...createProductSnapshot(product),
    givenDate,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
    ...fields
  }
}

/** Writes `records` as an earlier run of the app would have. */
export function storeRecords(
  storage: MemoryStorage,
  records: DataRecord[]
): void {
  if (records.length === 0) return
  const petRecords = records.filter(isPetRecord)
  const petIds = [...new Set(petRecords.map(getPetId))]
  for (const petId of petIds) {
    storage.values.set(
      getPetKey(petId),
      serializeRecordFile(
        petRecords.filter((record) => getPetId(record) === petId)
      )
    )
  }
  storage.values.set(STORAGE_KEYS.petIndex, serializeRecordFile(petIds))
  storage.values.set(
    STORAGE_KEYS.household,
    serializeRecordFile(records.filter((record) => !isPetRecord(record)))
  )
}

/** Makes `services` those of an install that has bought the unlock. */
export function storeUnlock({ billing, storage }: FakeServices): void {
  billing.status = 'owned'
  storage.values.set(
    STORAGE_KEYS.entitlement,
    serializeRecordFile([{ unlocked: true }])
  )
}
