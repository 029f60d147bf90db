import { getPhotoId, type DataRecord } from '../domain/data_record'
import { EMPTY_PET_DOCUMENT, listPetRecords } from '../domain/pet_document'
import type { Services } from '../services/services'
import type { Unsubscribe } from '../services/subscription'
import type { AppState } from '../store/app_state'
import type { AppStore } from '../store/app_store'

type SyncedState = Pick<AppState, 'documents' | 'householdRecords'>

const EMPTY_STATE: SyncedState = { documents: new Map(), householdRecords: [] }

/** Records are immutable, so a changed one has a new identity. */
function pushChangedRecords(
  { syncStore, photos }: Services,
  records: DataRecord[],
  previousRecords: DataRecord[]
): void {
  const unchangedRecords = new Set(previousRecords)
  for (const record of records) {
    if (unchangedRecords.has(record)) continue
    syncStore.pushRecord(record)
    const attachmentId = getPhotoId(record)
    if (attachmentId) {
      syncStore.pushPhoto(attachmentId, () => photos.readPhoto(attachmentId))
    }
  }
}

/** Pushes every stored record, then each change. It reads only changed pets. */
export function startSyncPusher(store: AppStore): Unsubscribe {
  function pushChanges(state: SyncedState, previous: SyncedState): void {
    if (state.householdRecords !== previous.householdRecords) {
      pushChangedRecords(
        store.services,
        state.householdRecords,
        previous.householdRecords
      )
    }
    if (state.documents === previous.documents) return
    for (const [petId, document] of state.documents) {
      const previousDocument = previous.documents.get(petId)
      if (document === previousDocument) continue
      pushChangedRecords(
        store.services,
        listPetRecords(document),
        listPetRecords(previousDocument ?? EMPTY_PET_DOCUMENT)
      )
    }
  }

  pushChanges(store.getState(), EMPTY_STATE)
  return store.subscribe(pushChanges)
}
