import fc from 'fast-check'
import { createDose, dog } from '../../tests/support/test_device'
import { isDataRecord } from './data_record'
import { DEFAULT_SETTINGS_RECORD } from './settings'
import { createTreatmentTombstone } from './treatment'

const dose = createDose(0)

test.each([
  dog,
  dose,
  DEFAULT_SETTINGS_RECORD,
  createTreatmentTombstone(dose, 1)
])('accepts a $kind with deleted = $deleted', (record) => {
  expect(isDataRecord(record)).toBe(true)
})

test.each([
  [{ id: 'a/b' }, dog],
  [{ species: 'bird' }, dog],
  [{ photoAttachmentId: 'a.jpg' }, dog],
  [{ kind: 'visit' }, dog],
  [{ givenDate: '2027-02-30' }, dose],
  [{ coversSnapshot: [] }, dose],
  [{ protectionDaysSnapshot: 366 }, dose],
  [{ notes: null }, dose],
  [{ updatedAt: '1' }, dose],
  [{ leadDays: 15 }, DEFAULT_SETTINGS_RECORD],
  [{ language: 'de' }, DEFAULT_SETTINGS_RECORD]
])('rejects a record with %j', (changes, record) => {
  expect(isDataRecord({ ...record, ...changes })).toBe(false)
})

test('rejects arbitrary JSON without throwing', () => {
  fc.assert(fc.property(fc.jsonValue(), (value) => !isDataRecord(value)))
})
