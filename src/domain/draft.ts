import { isCalendarDate } from './calendar_date'
import {
  hasProductSnapshot,
  isId,
  isObject,
  isOptionalString
} from './data_record'
import { isPetHistory, type PetDocument } from './pet_document'
import type { TreatmentFormValues } from './treatment_form'

/** The unsaved input of one Treatment Form. It never leaves the device. */
export interface Draft {
  petId: string
  /** For a new treatment, the id that Save will give it. */
  treatmentId: string
  isNew: boolean
  /** Every value for a new treatment; only the changed ones for an edit. */
  changes: Partial<TreatmentFormValues>
  /** The stored note that `changes.notes` started from. Sync may replace it. */
  baseNotes?: string
}

export function isDraft(value: unknown): value is Draft {
  if (!isObject(value) || !isObject(value.changes)) return false
  const { product, givenDate, lotNumber, notes } = value.changes
  return (
    isId(value.petId) &&
    isId(value.treatmentId) &&
    typeof value.isNew === 'boolean' &&
    (product === undefined ||
      (isObject(product) && hasProductSnapshot(product))) &&
    (givenDate === undefined || isCalendarDate(givenDate)) &&
    isOptionalString(lotNumber) &&
    isOptionalString(notes) &&
    isOptionalString(value.baseNotes)
  )
}

/**
 * A draft is obsolete once its pet or treatment is deleted, or its new
 * treatment is saved. The app can terminate before it removes such a draft.
 */
export function isDraftObsolete(
  draft: Draft,
  document: PetDocument | undefined
): boolean {
  // A missing document may be unreadable for now, which is not a deletion.
  if (!document) return false
  const hasDraftId = ({ id }: { id: string }): boolean =>
    id === draft.treatmentId
  return (
    !isPetHistory(document) ||
    document.tombstones.some(hasDraftId) ||
    (draft.isNew && document.treatments.some(hasDraftId))
  )
}
