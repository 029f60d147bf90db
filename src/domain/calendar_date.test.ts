import fc from 'fast-check'
import { dateArbitrary, stepDays } from '../../tests/support/arbitraries'
import {
  addDays,
  addSeconds,
  countDaysBetween,
  isCalendarDate
} from './calendar_date'

const dayCountArbitrary = fc.integer({ min: -400, max: 400 })

test('addDays matches stepping day by day', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      dayCountArbitrary,
      (date, dayCount) => addDays(date, dayCount) === stepDays(date, dayCount)
    )
  )
})

test('countDaysBetween counts the steps', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      dayCountArbitrary,
      (date, dayCount) =>
        countDaysBetween(date, stepDays(date, dayCount)) === dayCount
    )
  )
})

test('addSeconds carries into the next year', () => {
  expect(addSeconds('2027-12-31T23:59:45', 30)).toBe('2028-01-01T00:00:15')
})

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00:00', false]
])('isCalendarDate(%j) is %s', (value, expected) => {
  expect(isCalendarDate(value)).toBe(expected)
})
