import { v4 as createUuid } from 'uuid'
import { findDose, findRepeatableProduct } from '../domain/history'
import { updatePetDocument } from '../domain/pet_document'
import { createUpdateTimestamp, hasChangedFields } from '../domain/record'
import type { ReplacedNote } from '../domain/replaced_note'
import {
  createProductSnapshot,
  createTreatmentTombstone,
  type Treatment,
  type TreatmentFields
} from '../domain/treatment'
import {
  getTreatmentFormValues,
  toTreatmentFields,
  type TreatmentFormValues
} from '../domain/treatment_form'
import { ActionError } from './action_error'
import type { AppStore } from './app_store'
import { commitPetDocument, commitPetRecords } from './commit_records'
import { getEditableHistory } from './pet_access'
import { refreshTime } from './refresh_actions'

export interface TreatmentSubmission {
  petId: string
  treatmentId: string
  values: TreatmentFormValues
  /** The values that the owner changed since the form opened. */
  changes: Partial<TreatmentFormValues>
  /** The stored note that the owner last saw. Sync may have replaced it since. */
  baseNotes?: string
}

async function commitNewTreatment(
  store: AppStore,
  { id, petId }: Pick<Treatment, 'id' | 'petId'>,
  fields: TreatmentFields
): Promise<Treatment> {
  const timestamp = store.services.clock.getTimestamp()
  const treatment: Treatment = {
    kind: 'treatment',
    id,
    petId,
    ...fields,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false
  }
  await commitPetRecords(store, petId, [treatment])
  return treatment
}

/** Returns the stored note if it arrived while the form was open. */
function listUnseenNotes(
  { id, notes }: Treatment,
  baseNotes: string | undefined
): ReplacedNote[] {
  return notes && baseNotes !== undefined && notes !== baseNotes
    ? [{ id: createUuid(), treatmentId: id, notes }]
    : []
}

/**
 * Writes `changes` onto the latest stored treatment. If there is none, because
 * the treatment is new or another device deleted it, stores `values` as new.
 */
export function saveTreatment(
  store: AppStore,
  { petId, treatmentId, values, changes, baseNotes }: TreatmentSubmission
): Promise<void> {
  return store.enqueue(async () => {
    const history = getEditableHistory(store, petId)
    const { treatments, tombstones } = history
    const stored = treatments.find(({ id }) => id === treatmentId)
    if (!stored) {
      const wasDeleted = tombstones.some(({ id }) => id === treatmentId)
      const id = wasDeleted ? createUuid() : treatmentId
      await commitNewTreatment(store, { id, petId }, toTreatmentFields(values))
      return
    }
    const fields = toTreatmentFields({
      ...getTreatmentFormValues(stored),
      ...changes
    })
    if (!hasChangedFields(stored, fields)) return
    const timestamp = store.services.clock.getTimestamp()
    const replacedNotes = [
      ...history.replacedNotes,
      ...listUnseenNotes(stored, baseNotes)
    ]
    await commitPetDocument(
      store,
      petId,
      updatePetDocument({ ...history, replacedNotes }, [
        {
          ...stored,
          ...fields,
          updatedAt: createUpdateTimestamp(timestamp, stored)
        }
      ])
    )
  })
}

/** Logs the product today. Returns undefined if it is already logged today. */
export function logTreatmentAgain(
  store: AppStore,
  petId: string,
  productId: string
): Promise<Treatment | undefined> {
  const { today } = refreshTime(store)
  return store.enqueue(async () => {
    const history = getEditableHistory(store, petId)
    const { products } = store.getState()
    const product = findRepeatableProduct(history, products, productId)
    if (!product) {
      throw new ActionError(
        'productUnavailable',
        `productId "${productId}" is not available for species "${history.pet.species}"`
      )
    }
    if (findDose(history.treatments, productId, today)) return undefined
    return commitNewTreatment(
      store,
      { id: createUuid(), petId },
      { ...createProductSnapshot(product), givenDate: today }
    )
  })
}

/** Returns the deleted treatment, which `restoreTreatment` accepts. */
export function deleteTreatment(
  store: AppStore,
  petId: string,
  treatmentId: string
): Promise<Treatment | undefined> {
  return store.enqueue(async () => {
    const { treatments } = getEditableHistory(store, petId)
    const treatment = treatments.find(({ id }) => id === treatmentId)
    if (!treatment) return undefined
    await commitPetRecords(store, petId, [
      createTreatmentTombstone(treatment, store.services.clock.getTimestamp())
    ])
    return treatment
  })
}

/** `replacedNotes` holds the pet's replaced notes from before the deletion. */
export function restoreTreatment(
  store: AppStore,
  treatment: Treatment,
  replacedNotes: ReplacedNote[] = []
): Promise<void> {
  return store.enqueue(async () => {
    const history = getEditableHistory(store, treatment.petId)
    const tombstone = history.tombstones.find(({ id }) => id === treatment.id)
    if (!tombstone) return
    const timestamp = store.services.clock.getTimestamp()
    const restoredNotes = replacedNotes.filter(
      ({ treatmentId }) => treatmentId === treatment.id
    )
    await commitPetDocument(
      store,
      treatment.petId,
      updatePetDocument(
        {
          ...history,
          replacedNotes: [...history.replacedNotes, ...restoredNotes]
        },
        [
          {
            ...treatment,
            updatedAt: createUpdateTimestamp(timestamp, tombstone)
          }
        ]
      )
    )
  })
}
