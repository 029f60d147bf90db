import type { HouseholdRecord, PetRecord } from '../domain/data_record'
import {
  createPetDocument,
  EMPTY_PET_DOCUMENT,
  listPetRecords,
  upsertRecords
} from '../domain/pet_document'
import { deriveHouseholdState, derivePetState } from './app_state'
import type { AppStore } from './app_store'
import { STORAGE_KEYS } from './record_storage'

// The state changes only after storage confirms the write. Call these functions
// inside `store.enqueue`.

export async function commitPetRecords(
  store: AppStore,
  petId: string,
  records: PetRecord[]
): Promise<void> {
  const { documents } = store.getState()
  const storedRecords = listPetRecords(
    documents.get(petId) ?? EMPTY_PET_DOCUMENT
  )
  const document = createPetDocument(upsertRecords(storedRecords, records))
  await store.recordStorage.writePetRecords(petId, listPetRecords(document))
  store.setState(derivePetState(new Map(documents).set(petId, document)))
}

export async function commitHouseholdRecords(
  store: AppStore,
  records: HouseholdRecord[]
): Promise<void> {
  const allRecords = upsertRecords(store.getState().householdRecords, records)
  await store.recordStorage.writeRecords(STORAGE_KEYS.household, allRecords)
  store.setState(
    deriveHouseholdState(allRecords, store.services.device.language)
  )
}
