import { string, type StringSchema } from 'yup'
import { countCharacters } from './text'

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
      return countCharacters(text ?? '') <= maxLength
    })
}
