import { string, type StringSchema } from 'yup'
import { countTrimmedGraphemes } from './text'

/** The message of a failed schema test. Each code has a translation. */
export type ValidationCode =
  | 'petNameRequired'
  | 'petNameTooLong'
  | 'breedTooLong'
  | 'productRequired'
  | 'dateInFuture'
  | 'dateInvalid'
  | 'lotNumberTooLong'
  | 'notesTooLong'
  | 'productNameRequired'
  | 'productNameTooLong'
  | 'coversRequired'
  | 'protectionDaysInvalid'

export function createTextSchema(
  maxLength: number,
  tooLongCode: ValidationCode
): StringSchema {
  return string()
    .trim()
    .test('length', tooLongCode, (text) => {
      return countTrimmedGraphemes(text ?? '') <= maxLength
    })
}
