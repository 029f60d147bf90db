import { createDose, TODAY } from '../../tests/support/test_device'
import { petFormSchema } from './pet'
import { customProductFormSchema } from './product'
import {
  createTreatmentFormSchema,
  getTreatmentFormValues
} from './treatment_form'

const FAMILY_EMOJI = '👨‍👩‍👧‍👦'

describe('the pet form', () => {
  const values = { name: FAMILY_EMOJI.repeat(40), species: 'dog', breed: '' }

  test('accepts a name of 40 graphemes', () => {
    expect(petFormSchema.isValidSync(values)).toBe(true)
  })

  test.each([
    ['petNameRequired', { name: '  ' }],
    ['petNameTooLong', { name: 'a'.repeat(41) }],
    ['breedTooLong', { breed: 'a'.repeat(61) }]
  ])('reports %s', (code, changes) => {
    expect(() => petFormSchema.validateSync({ ...values, ...changes })).toThrow(
      code
    )
  })
})

describe('the treatment form', () => {
  const values = getTreatmentFormValues(createDose(0))
  const schema = createTreatmentFormSchema(TODAY, TODAY)

  test('accepts 499 letters and a family emoji', () => {
    expect(
      schema.isValidSync({ ...values, notes: 'a'.repeat(499) + FAMILY_EMOJI })
    ).toBe(true)
  })

  test('accepts an unchanged date that is tomorrow after westward travel', () => {
    expect(
      createTreatmentFormSchema('2027-01-09', TODAY).isValidSync(values)
    ).toBe(true)
  })

  test.each([
    ['productRequired', { product: undefined }],
    ['dateInFuture', { givenDate: '2027-01-11' }],
    ['dateInvalid', { givenDate: '1989-12-31' }],
    ['lotNumberTooLong', { lotNumber: '0'.repeat(31) }],
    ['notesTooLong', { notes: 'a'.repeat(500) + FAMILY_EMOJI }]
  ])('reports %s', (code, changes) => {
    expect(() => schema.validateSync({ ...values, ...changes })).toThrow(code)
  })
})

describe('the custom product form', () => {
  const values = { name: 'Spray', covers: ['flea'], protectionDays: '30' }

  test.each([
    ['1', true],
    [' 365 ', true],
    ['0', false],
    ['366', false],
    ['1.5', false],
    ['1e2', false],
    ['', false]
  ])('with protectionDays %j is valid: %s', (protectionDays, expected) => {
    expect(
      customProductFormSchema.isValidSync({ ...values, protectionDays })
    ).toBe(expected)
  })

  test('requires a cover type', () => {
    expect(() =>
      customProductFormSchema.validateSync({ ...values, covers: [] })
    ).toThrow('coversRequired')
  })
})
