import { isObject, isOptionalString } from './data_record'
import type { PetHistory } from './pet_document'
import { compareOldestFirst } from './protection'

/** Stays on the device: the App Store is the source of truth on each one. */
export interface Entitlement {
  unlocked: boolean
  transactionId?: string
  verifiedAt?: number
  /** While locked, the pet that stays editable when sync brings older ones. */
  editablePetId?: string
}

export const LOCKED_ENTITLEMENT: Entitlement = { unlocked: false }

export function isEntitlement(value: unknown): value is Entitlement {
  return (
    isObject(value) &&
    typeof value.unlocked === 'boolean' &&
    isOptionalString(value.transactionId) &&
    isOptionalString(value.editablePetId)
  )
}

interface PetAccess {
  histories: PetHistory[]
  entitlement: Entitlement
}

/** Returns the one pet that can be edited while the app is locked. */
export function getFreePetId({
  histories,
  entitlement
}: PetAccess): string | undefined {
  const history =
    histories.find(({ pet }) => pet.id === entitlement.editablePetId) ??
    [...histories].sort(compareOldestFirst)[0]
  return history?.pet.id
}

export function canAddPet({ histories, entitlement }: PetAccess): boolean {
  return entitlement.unlocked || histories.length === 0
}

export function canEditPet(access: PetAccess, petId: string): boolean {
  return access.entitlement.unlocked || getFreePetId(access) === petId
}
