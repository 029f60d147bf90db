import { v4 as createUuid } from 'uuid'
import { findProductDueNext, findRepeatableProduct } from '../../domain/history'
import type { PetHistory } from '../../domain/pet_document'
import { createProductSnapshot, type Treatment } from '../../domain/treatment'
import {
  getTreatmentFormValues,
  type TreatmentFormValues
} from '../../domain/treatment_form'
import type { AppState } from '../../store/app_state'
import type { AppStore } from '../../store/app_store'

/** The state of the store when the form opened. Later changes do not alter it. */
export interface TreatmentFormSession {
  /** Undefined for a new treatment. */
  original: Treatment | undefined
  /** The id under which the values are saved when there is no stored treatment. */
  newTreatmentId: string
  initialValues: TreatmentFormValues
  /** `initialValues` with the draft applied. Undefined without a draft. */
  draftValues: TreatmentFormValues | undefined
  /** The stored note that the owner last saw in the field. */
  baseNotes: string
}

function getNewTreatmentValues(
  { products, today }: AppState,
  history: PetHistory
): TreatmentFormValues {
  const product = findProductDueNext(history, products)
  return {
    product: product && createProductSnapshot(product),
    givenDate: today,
    lotNumber: '',
    notes: ''
  }
}

export function createTreatmentFormSession(
  store: AppStore,
  history: PetHistory,
  treatmentId: string | undefined
): TreatmentFormSession {
  const state = store.getState()
  const original = history.treatments.find(({ id }) => id === treatmentId)
  const initialValues = original
    ? getTreatmentFormValues(original)
    : getNewTreatmentValues(state, history)
  const draft = store.drafts.findDraft(history.pet.id, original?.id)
  const changes = { ...draft?.changes }
  // The pet's species can change after the draft is written.
  if (
    changes.product &&
    !findRepeatableProduct(history, state.products, changes.product.productId)
  ) {
    changes.product = undefined
  }
  const draftBaseNotes =
    changes.notes === undefined ? undefined : draft?.baseNotes

  return {
    original,
    newTreatmentId: draft?.isNew ? draft.treatmentId : createUuid(),
    initialValues,
    draftValues: draft && { ...initialValues, ...changes },
    baseNotes: draftBaseNotes ?? initialValues.notes
  }
}
