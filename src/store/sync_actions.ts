import { v4 as createUuid } from 'uuid'
import {
  isPetRecord,
  type DataRecord,
  type HouseholdRecord,
  type PetRecord
} from '../domain/data_record'
import {
  EMPTY_PET_DOCUMENT,
  getPetId,
  isPetHistory
} from '../domain/pet_document'
import { mergePetRecords } from '../domain/pet_merge'
import { selectNewerRecords } from '../domain/record_version'
import { compareStrings } from '../domain/text'
import { listPhotoIds } from './app_state'
import type { AppStore } from './app_store'
import { commitHouseholdRecords, commitPetDocument } from './commit_records'
import { pinEditablePet } from './entitlement_actions'
import { getPetKey, STORAGE_KEYS } from './record_storage'

interface PetBatch {
  petId: string
  records: PetRecord[]
  /** Of the pet, or 0 if `records` lacks it. */
  createdAt: number
}

/** The oldest pet is first, so that it is the editable one on a new install. */
function createPetBatches(records: PetRecord[]): PetBatch[] {
  const batches = new Map<string, PetBatch>()
  for (const record of records) {
    const petId = getPetId(record)
    const batch = batches.get(petId) ?? { petId, records: [], createdAt: 0 }
    batch.records.push(record)
    if (record.kind === 'pet' && !record.deleted) {
      batch.createdAt = record.createdAt
    }
    batches.set(petId, batch)
  }
  return [...batches.values()].sort(
    (left, right) =>
      left.createdAt - right.createdAt ||
      compareStrings(left.petId, right.petId)
  )
}

// A key that could not be read may hold unsynced records, so no merge
// overwrites it. The next launch merges everything again.

async function mergePetBatch(
  store: AppStore,
  { petId, records }: PetBatch
): Promise<void> {
  if (store.recordStorage.isUnreadable(getPetKey(petId))) return
  const stored = store.getState().documents.get(petId) ?? EMPTY_PET_DOCUMENT
  const merged = mergePetRecords(stored, records, createUuid)
  if (merged === stored) return
  if (isPetHistory(merged) && !isPetHistory(stored)) await pinEditablePet(store)
  await commitPetDocument(store, petId, merged)
}

async function mergeHouseholdRecords(
  store: AppStore,
  records: HouseholdRecord[]
): Promise<void> {
  if (store.recordStorage.isUnreadable(STORAGE_KEYS.household)) return
  const newer = selectNewerRecords(store.getState().householdRecords, records)
  if (newer.length > 0) await commitHouseholdRecords(store, newer)
}

/**
 * Stores the `records` that are newer than the local ones. Each pet is one
 * task, so an action waits for one pet at most. A failed write rejects after
 * the other pets are stored.
 */
export async function mergeRemoteRecords(
  store: AppStore,
  records: DataRecord[]
): Promise<void> {
  const householdRecords = records.filter(
    (record): record is HouseholdRecord => !isPetRecord(record)
  )
  const tasks = [
    () => mergeHouseholdRecords(store, householdRecords),
    ...createPetBatches(records.filter(isPetRecord)).map(
      (batch) => () => mergePetBatch(store, batch)
    )
  ]
  const errors: unknown[] = []
  for (const task of tasks) {
    await store.enqueue(task).catch((error: unknown) => errors.push(error))
  }
  if (errors.length > 0) throw errors[0]
}

/** Discards the photo if its pet was edited or deleted during the download. */
export function storeRemotePhoto(
  store: AppStore,
  attachmentId: string,
  base64: string
): Promise<void> {
  return store.enqueue(async () => {
    if (!listPhotoIds(store.getState()).includes(attachmentId)) return
    await store.services.photos.writePhoto(attachmentId, base64)
    store.setState(({ photoRevision }) => ({
      photoRevision: photoRevision + 1
    }))
  })
}

/** Merges this device's records with those of the new iCloud account. */
export function acceptAccountChange(store: AppStore): Promise<void> {
  return store.services.syncStore.acceptAccountChange()
}

export function dismissReplacedNote(
  store: AppStore,
  petId: string,
  replacedNoteId: string
): Promise<void> {
  return store.enqueue(async () => {
    const document = store.getState().documents.get(petId)
    if (!document?.replacedNotes.some(({ id }) => id === replacedNoteId)) return
    await commitPetDocument(store, petId, {
      ...document,
      replacedNotes: document.replacedNotes.filter(
        ({ id }) => id !== replacedNoteId
      )
    })
  })
}
