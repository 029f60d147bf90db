import { createDose } from '../../tests/support/test_device'
import { isNewerVersion } from './record_version'
import { createTreatmentTombstone, type Treatment } from './treatment'

const dose = createDose(0, { updatedAt: 10 })
const tombstone = { ...createTreatmentTombstone(dose, 0), updatedAt: 10 }

test('a later edit wins over a deletion', () => {
  expect(isNewerVersion({ ...dose, updatedAt: 11 }, tombstone)).toBe(true)
})

test('on equal timestamps a deletion wins', () => {
  expect(isNewerVersion(tombstone, dose)).toBe(true)
  expect(isNewerVersion(dose, tombstone)).toBe(false)
})

test('on equal timestamps exactly one of two edits wins', () => {
  const left = { ...dose, notes: 'With food' }
  const right = { ...dose, lotNumber: '007' }
  expect(isNewerVersion(left, right)).toBe(!isNewerVersion(right, left))
})

test('field order and undefined fields make no new version', () => {
  const entries = Object.entries({ ...dose, notes: undefined }).reverse()
  const copy = Object.fromEntries(entries) as unknown as Treatment
  expect(isNewerVersion(copy, dose)).toBe(false)
  expect(isNewerVersion(dose, copy)).toBe(false)
})
