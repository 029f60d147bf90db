import { v4 as createUuid } from 'uuid'
import type { Draft } from '../../domain/draft'
import { findProductDueNext } from '../../domain/history'
import type { PetHistory } from '../../domain/pet_document'
import { createProductSnapshot, type Treatment } from '../../domain/treatment'
import {
  getTreatmentFormValues,
  type TreatmentFormValues
} from '../../domain/treatment_form'
import type { AppStore } from '../../store/app_store'

/** What the form knew when it opened. Later changes in the store do not alter it. */
export interface TreatmentFormSession {
  /** Undefined for a new treatment. */
  original: Treatment | undefined
  /** The id under which the values are saved when there is no stored treatment. */
  newTreatmentId: string
  initialValues: TreatmentFormValues
  draft: Draft | undefined
}

export function createTreatmentFormSession(
  store: AppStore,
  history: PetHistory,
  treatmentId: string | undefined
): TreatmentFormSession {
  const { products, today } = store.getState()
  const original = history.treatments.find(({ id }) => id === treatmentId)
  const draft = store.drafts.findDraft(history.pet.id, original?.id)
  const newTreatmentId = draft?.isNew ? draft.treatmentId : createUuid()
  if (original) {
    const initialValues = getTreatmentFormValues(original)
    return { original, newTreatmentId, initialValues, draft }
  }
  const product = findProductDueNext(history, products)
  const initialValues = {
    product: product && createProductSnapshot(product),
    givenDate: today,
    lotNumber: '',
    notes: ''
  }
  return { original, newTreatmentId, initialValues, draft }
}
