import type { PetRecord } from './data_record'
import {
  listPetRecords,
  updatePetDocument,
  type PetDocument
} from './pet_document'
import { selectNewerRecords } from './record_version'
import type { ReplacedNote } from './replaced_note'
import { createTreatmentTombstone } from './treatment'

/**
 * Deletes the doses that another device wrote before it learned of the pet's
 * deletion. The timestamps derive from the records, so all devices agree on them.
 */
function deleteOrphanedTreatments(document: PetDocument): PetDocument {
  const { pet, treatments } = document
  if (!pet?.deleted) return document
  return updatePetDocument(
    document,
    treatments.map((treatment) =>
      createTreatmentTombstone(treatment, pet.updatedAt)
    )
  )
}

/** Returns `document` itself if none of `remoteRecords` is newer. */
export function mergePetRecords(
  document: PetDocument,
  remoteRecords: PetRecord[],
  createId: () => string
): PetDocument {
  const records = selectNewerRecords(listPetRecords(document), remoteRecords)
  if (records.length === 0) return document

  const replacedIds = new Set(records.map(({ id }) => id))
  const previousNotes = document.treatments.flatMap(
    ({ id, notes }): ReplacedNote[] =>
      notes && replacedIds.has(id)
        ? [{ id: createId(), treatmentId: id, notes }]
        : []
  )
  const replacedNotes = [...document.replacedNotes, ...previousNotes]
  return deleteOrphanedTreatments(
    updatePetDocument({ ...document, replacedNotes }, records)
  )
}
