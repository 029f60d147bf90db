import type { HouseholdRecord, PetRecord } from '../domain/data_record'
import {
  EMPTY_PET_DOCUMENT,
  listPetRecords,
  updatePetDocument,
  upsertRecords,
  type PetDocument
} from '../domain/pet_document'
import type { StoredReplacedNote } from '../domain/replaced_note'
import { deriveHouseholdState, derivePetState } from './app_state'
import type { AppStore } from './app_store'
import { STORAGE_KEYS } from './record_storage'

// The state changes only after storage confirms the write. Call these functions
// inside `store.enqueue`.

export async function commitPetDocument(
  store: AppStore,
  petId: string,
  document: PetDocument
): Promise<void> {
  const replacedNotes = document.replacedNotes.map(
    (note): StoredReplacedNote => ({ kind: 'replacedNote', ...note })
  )
  await store.recordStorage.writePetRecords(petId, [
    ...listPetRecords(document),
    ...replacedNotes
  ])
  const { documents } = store.getState()
  store.setState(derivePetState(new Map(documents).set(petId, document)))
}

export function commitPetRecords(
  store: AppStore,
  petId: string,
  records: PetRecord[]
): Promise<void> {
  const stored = store.getState().documents.get(petId) ?? EMPTY_PET_DOCUMENT
  return commitPetDocument(store, petId, updatePetDocument(stored, records))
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
