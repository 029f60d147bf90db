import { addDays, type CalendarDate } from './calendar_date'
import type { CoverType, Product } from './product'
import { createUpdateTimestamp, type RecordMetadata } from './record'

/** The product's values when it was logged. Library edits do not change them. */
export interface ProductSnapshot {
  productId: string
  productNameSnapshot: string
  coversSnapshot: CoverType[]
  protectionDaysSnapshot: number
}

export interface TreatmentFields extends ProductSnapshot {
  givenDate: CalendarDate
  lotNumber?: string
  notes?: string
}

export interface Treatment
  extends RecordMetadata<'treatment'>, TreatmentFields {
  petId: string
  createdAt: number
  deleted: false
}

export interface TreatmentTombstone extends RecordMetadata<'treatment'> {
  petId: string
  deleted: true
}

export function createProductSnapshot(product: Product): ProductSnapshot {
  return {
    productId: product.id,
    productNameSnapshot: product.name,
    coversSnapshot: product.covers,
    protectionDaysSnapshot: product.protectionDays
  }
}

export function createTreatmentTombstone(
  treatment: Treatment,
  timestamp: number
): TreatmentTombstone {
  return {
    kind: 'treatment',
    id: treatment.id,
    petId: treatment.petId,
    updatedAt: createUpdateTimestamp(timestamp, treatment),
    deleted: true
  }
}

/** Returns the last protected day, which is also the due date. */
export function getExpiryDate(
  treatment: Pick<Treatment, 'givenDate' | 'protectionDaysSnapshot'>
): CalendarDate {
  return addDays(treatment.givenDate, treatment.protectionDaysSnapshot)
}
