import type { PetRecord } from './data_record'
import type { Pet, PetTombstone } from './pet'
import { selectRestorableNotes, type ReplacedNote } from './replaced_note'
import { compareStrings } from './text'
import type { Treatment, TreatmentTombstone } from './treatment'

/** Every record of one pet. It is stored under one key, in one atomic write. */
export interface PetDocument {
  /** Undefined while sync has delivered treatments but not their pet. */
  pet: Pet | PetTombstone | undefined
  /** Newest first. */
  treatments: Treatment[]
  tombstones: TreatmentTombstone[]
  /** Oldest first. They are stored with the records, but never synced. */
  replacedNotes: ReplacedNote[]
}

/** The document of a pet that the owner can see. */
export interface PetHistory extends PetDocument {
  pet: Pet
}

export const EMPTY_PET_DOCUMENT: PetDocument = {
  pet: undefined,
  treatments: [],
  tombstones: [],
  replacedNotes: []
}

export function isPetHistory(
  document: PetDocument | undefined
): document is PetHistory {
  return document?.pet?.deleted === false
}

export function getPetId(record: PetRecord): string {
  return record.kind === 'pet' ? record.id : record.petId
}

type TreatmentOrder = Pick<Treatment, 'givenDate' | 'createdAt' | 'id'>

export function compareNewestFirst(
  left: TreatmentOrder,
  right: TreatmentOrder
): number {
  return (
    compareStrings(right.givenDate, left.givenDate) ||
    right.createdAt - left.createdAt ||
    compareStrings(right.id, left.id)
  )
}

export function listPetRecords(document: PetDocument): PetRecord[] {
  const { pet, treatments, tombstones } = document
  return [...(pet ? [pet] : []), ...treatments, ...tombstones]
}

/** `records` must have distinct ids. */
export function createPetDocument(
  records: PetRecord[],
  replacedNotes: ReplacedNote[] = []
): PetDocument {
  const document: PetDocument = {
    pet: undefined,
    treatments: [],
    tombstones: [],
    replacedNotes: []
  }
  for (const record of records) {
    if (record.kind === 'pet') document.pet = record
    else if (record.deleted) document.tombstones.push(record)
    else document.treatments.push(record)
  }
  document.treatments.sort(compareNewestFirst)
  document.replacedNotes = selectRestorableNotes(
    replacedNotes,
    document.treatments
  )
  return document
}

/** Returns `document` with `records` added, or replacing those of the same id. */
export function updatePetDocument(
  document: PetDocument,
  records: PetRecord[]
): PetDocument {
  return createPetDocument(
    upsertRecords(listPetRecords(document), records),
    document.replacedNotes
  )
}

/** Returns `stored` with `records` added, or replacing those of the same id. */
export function upsertRecords<Item extends { id: string }>(
  stored: Item[],
  records: Item[]
): Item[] {
  const replacedIds = new Set(records.map((record) => record.id))
  return [...records, ...stored.filter(({ id }) => !replacedIds.has(id))]
}

export function hasAnyTreatment(histories: PetHistory[]): boolean {
  return histories.some(({ treatments }) => treatments.length > 0)
}
