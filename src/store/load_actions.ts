import {
  isDataRecord,
  isPetRecord,
  type HouseholdRecord,
  type PetRecord
} from '../domain/data_record'
import { isEntitlement, LOCKED_ENTITLEMENT } from '../domain/entitlement'
import { createPetDocument, type PetDocument } from '../domain/pet_document'
import { isReminder } from '../domain/reminder'
import {
  isStoredReplacedNote,
  type StoredReplacedNote
} from '../domain/replaced_note'
import {
  deriveHouseholdState,
  derivePetState,
  type AppState
} from './app_state'
import type { AppStore } from './app_store'
import { getPetKey, STORAGE_KEYS } from './record_storage'

type StoredPetRecord = PetRecord | StoredReplacedNote

function isStoredPetRecord(value: unknown): value is StoredPetRecord {
  return isDataRecord(value) ? isPetRecord(value) : isStoredReplacedNote(value)
}

function toPetDocument(records: StoredPetRecord[]): PetDocument {
  return createPetDocument(
    records.filter((record) => record.kind !== 'replacedNote'),
    records
      .filter((record) => record.kind === 'replacedNote')
      .map(({ id, treatmentId, notes }) => ({ id, treatmentId, notes }))
  )
}

function isStoredHouseholdRecord(value: unknown): value is HouseholdRecord {
  return isDataRecord(value) && !isPetRecord(value)
}

async function readPetDocuments({
  recordStorage
}: AppStore): Promise<Map<string, PetDocument>> {
  const petIds = await recordStorage.startLoad()
  const documents = new Map<string, PetDocument>()
  const recordLists = await Promise.all(
    petIds.map((petId) =>
      recordStorage.readRecords(getPetKey(petId), isStoredPetRecord)
    )
  )
  petIds.forEach((petId, index) => {
    const records = recordLists[index]
    if (records?.length) documents.set(petId, toPetDocument(records))
  })
  return documents
}

async function readStoredState(store: AppStore): Promise<Partial<AppState>> {
  const { recordStorage, services } = store
  const petState = derivePetState(await readPetDocuments(store))
  const areAllPetsSkipped =
    petState.histories.length === 0 &&
    recordStorage.getReadReport().skippedCount > 0
  const [householdRecords, entitlements, reminders] = await Promise.all([
    recordStorage.readRecords(STORAGE_KEYS.household, isStoredHouseholdRecord),
    recordStorage.readRecords(STORAGE_KEYS.entitlement, isEntitlement),
    recordStorage.readRecords(STORAGE_KEYS.reminders, isReminder),
    store.drafts.loadDrafts()
  ])
  const { skippedCount, hasReadFailure } = recordStorage.getReadReport()

  return {
    ...petState,
    ...deriveHouseholdState(householdRecords, services.device.language),
    entitlement: entitlements[0] ?? LOCKED_ENTITLEMENT,
    reminders,
    skippedRecordCount: skippedCount,
    loadStatus: hasReadFailure || areAllPetsSkipped ? 'damaged' : 'ready'
  }
}

/** Writes nothing. Effects start only when `loadStatus` becomes `ready`. */
export async function loadStoredData(store: AppStore): Promise<void> {
  try {
    store.setState(await readStoredState(store))
  } catch {
    store.setState({ loadStatus: 'failed' })
  }
}

/** Opens the app with the records that could be read. */
export function acceptDamagedData(store: AppStore): void {
  store.setState({ loadStatus: 'ready' })
}

export function dismissSkippedRecords(store: AppStore): void {
  store.setState({ skippedRecordCount: 0 })
}
