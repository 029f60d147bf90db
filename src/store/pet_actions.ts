import { canAddPet } from '../domain/entitlement'
import {
  getPetFormValues,
  toPetFields,
  type PetFormValues
} from '../domain/pet'
import { createUpdateTimestamp, hasChangedFields } from '../domain/record'
import { createTreatmentTombstone } from '../domain/treatment'
import { ActionError } from './action_error'
import { findHistory } from './app_state'
import type { AppStore } from './app_store'
import { commitPetRecords } from './commit_records'
import { getEditableHistory } from './pet_access'

/** The form chooses `petId`, so a retry after a failure cannot add a second pet. */
export function addPet(
  store: AppStore,
  petId: string,
  values: PetFormValues
): Promise<void> {
  return store.enqueue(async () => {
    if (!canAddPet(store.getState())) {
      throw new ActionError(
        'locked',
        'addPet: a second pet requires the unlock'
      )
    }
    const timestamp = store.services.clock.getTimestamp()
    await commitPetRecords(store, petId, [
      {
        kind: 'pet',
        id: petId,
        ...toPetFields(values),
        createdAt: timestamp,
        updatedAt: timestamp,
        deleted: false
      }
    ])
  })
}

/** Writes `changes` onto the latest stored pet. */
export function updatePet(
  store: AppStore,
  petId: string,
  changes: Partial<PetFormValues>
): Promise<void> {
  return store.enqueue(async () => {
    const { pet } = getEditableHistory(store, petId)
    const fields = toPetFields({ ...getPetFormValues(pet), ...changes })
    if (!hasChangedFields(pet, fields)) return
    const updatedAt = createUpdateTimestamp(
      store.services.clock.getTimestamp(),
      pet
    )
    await commitPetRecords(store, petId, [{ ...pet, ...fields, updatedAt }])
  })
}

/** Replaces the pet and its treatments with tombstones, in one write. */
export function deletePet(store: AppStore, petId: string): Promise<void> {
  return store.enqueue(async () => {
    const history = findHistory(store.getState(), petId)
    if (!history) return
    const timestamp = store.services.clock.getTimestamp()
    await commitPetRecords(store, petId, [
      {
        kind: 'pet',
        id: petId,
        updatedAt: createUpdateTimestamp(timestamp, history.pet),
        deleted: true
      },
      ...history.treatments.map((treatment) =>
        createTreatmentTombstone(treatment, timestamp)
      )
    ])
  })
}
