import { canEditPet } from '../domain/entitlement'
import type { PetHistory } from '../domain/pet_document'
import { ActionError } from './action_error'
import { findHistory } from './app_state'
import type { AppStore } from './app_store'

/** Returns the pet's history, or throws an `ActionError` if it cannot change. */
export function getEditableHistory(store: AppStore, petId: string): PetHistory {
  const history = findHistory(store.getState(), petId)
  if (!history) {
    throw new ActionError('petDeleted', `No pet has petId "${petId}"`)
  }
  if (!canEditPet(store.getState(), petId)) {
    throw new ActionError(
      'locked',
      `petId "${petId}" is read-only without the unlock`
    )
  }
  return history
}
