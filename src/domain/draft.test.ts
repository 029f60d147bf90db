import { createDose, dog } from '../../tests/support/test_device'
import { isDraft, isDraftObsolete } from './draft'
import { createPetDocument } from './pet_document'
import { createTreatmentTombstone } from './treatment'

const dose = createDose(0)
const draft = { petId: dog.id, treatmentId: dose.id, isNew: false, changes: {} }

test.each([{ notes: 1 }, { givenDate: 'today' }, { product: {} }])(
  'isDraft rejects the changes %j',
  (changes) => {
    expect(isDraft({ ...draft, changes })).toBe(false)
  }
)

test('a draft of an unreadable pet is kept', () => {
  expect(isDraftObsolete(draft, undefined)).toBe(false)
})

test('a draft of a deleted treatment is obsolete', () => {
  expect(
    isDraftObsolete(
      draft,
      createPetDocument([dog, createTreatmentTombstone(dose, 1)])
    )
  ).toBe(true)
})

test.each([true, false])(
  'a draft of a stored treatment is obsolete only if isNew (%s)',
  (isNew) => {
    expect(
      isDraftObsolete({ ...draft, isNew }, createPetDocument([dog, dose]))
    ).toBe(isNew)
  }
)
