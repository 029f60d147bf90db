import fc from 'fast-check'
import {
  createHistory,
  leadDaysArbitrary,
  stepDays
} from '../../tests/support/arbitraries'
import { createDose, TODAY } from '../../tests/support/test_device'
import {
  advanceReminders,
  isReminder,
  planReminders,
  type Reminder
} from './reminder'

const reminder: Reminder = {
  petId: 'biscuit',
  coverType: 'heartworm',
  expiryDate: '2027-01-13',
  fireAt: '2027-01-10T09:00:00',
  timeZone: 'America/New_York',
  state: 'scheduled'
}

/** Returns the first future 09:00 within the lead period. */
function findReferenceTime(expiry: string, leadDays: number, now: string) {
  for (let offset = leadDays; offset >= 0; offset -= 1) {
    const fireAt = `${stepDays(expiry, -offset)}T09:00:00`
    if (fireAt > now) return fireAt
  }
  return now.startsWith(expiry) ? now.replace(/00$/, '30') : undefined
}

test('the fire time matches a day-by-day search', () => {
  const timeArbitrary = fc.constantFrom('00:00', '08:59', '09:00', '23:59')
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 33 }),
      leadDaysArbitrary,
      timeArbitrary,
      (daysAgo, leadDays, time) => {
        const now = `${TODAY}T${time}:00`
        const [planned] = planReminders(
          [createHistory([createDose(daysAgo)])],
          [],
          { now, leadDays }
        )
        expect(planned?.fireAt).toBe(
          findReferenceTime(stepDays(TODAY, 30 - daysAgo), leadDays, now)
        )
      }
    ),
    { numRuns: 500 }
  )
})

test('a fired reminder is not planned again on its date after the clock goes back', () => {
  const plan = planReminders(
    [createHistory([createDose(27)])],
    [{ ...reminder, state: 'fired' }],
    { now: `${TODAY}T05:00:00`, leadDays: 3 }
  )
  expect(plan).toEqual([])
})

test.each([
  ['2027-01-10T08:59:59', 'scheduled'],
  ['2027-01-10T09:00:00', 'fired'],
  ['2027-01-13T23:59:59', 'fired'],
  ['2027-01-14T00:00:00', undefined]
])('at %s the state of a reminder is %s', (now, expected) => {
  expect(advanceReminders([reminder], now)[0]?.state).toBe(expected)
})

test('isReminder accepts a complete record', () => {
  expect(isReminder(reminder)).toBe(true)
})

test.each(Object.keys(reminder))('isReminder rejects a null %s', (field) => {
  expect(isReminder({ ...reminder, [field]: null })).toBe(false)
})
