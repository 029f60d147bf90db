import { mixed, object, string, type AnyObjectSchema } from 'yup'
import { isCalendarDate, type CalendarDate } from './calendar_date'
import { trimOptionalText } from './text'
import type { ProductSnapshot, Treatment, TreatmentFields } from './treatment'
import { createTextSchema } from './validation'

const MAX_LOT_NUMBER_LENGTH = 30
export const MAX_NOTES_LENGTH = 500
export const EARLIEST_GIVEN_DATE: CalendarDate = '1990-01-01'

export interface TreatmentFormValues {
  product: ProductSnapshot | undefined
  givenDate: CalendarDate
  lotNumber: string
  notes: string
}

/**
 * `initialDate` is accepted without a check: after westward travel a stored
 * date can be later than `today`.
 */
export function createTreatmentFormSchema(
  today: CalendarDate,
  initialDate: CalendarDate
): AnyObjectSchema {
  return object({
    product: mixed().required('productRequired'),
    givenDate: string()
      .test('range', 'dateInvalid', (date) => {
        return isCalendarDate(date) && date >= EARLIEST_GIVEN_DATE
      })
      .test('past', 'dateInFuture', (date = '') => {
        return date === initialDate || date <= today
      }),
    lotNumber: createTextSchema(MAX_LOT_NUMBER_LENGTH, 'lotNumberTooLong'),
    notes: createTextSchema(MAX_NOTES_LENGTH, 'notesTooLong')
  })
}

export function getTreatmentFormValues(
  treatment: Treatment
): TreatmentFormValues {
  return {
    product: {
      productId: treatment.productId,
      productNameSnapshot: treatment.productNameSnapshot,
      coversSnapshot: treatment.coversSnapshot,
      protectionDaysSnapshot: treatment.protectionDaysSnapshot
    },
    givenDate: treatment.givenDate,
    lotNumber: treatment.lotNumber ?? '',
    notes: treatment.notes ?? ''
  }
}

export function toTreatmentFields(
  values: TreatmentFormValues
): TreatmentFields {
  if (!values.product) {
    throw new Error('toTreatmentFields: values.product is undefined')
  }
  return {
    ...values.product,
    givenDate: values.givenDate,
    lotNumber: trimOptionalText(values.lotNumber),
    notes: trimOptionalText(values.notes)
  }
}
