import fc from 'fast-check'
import { dateArbitrary } from '../../tests/support/arbitraries'
import { readLocalTime } from '../services/clock/system_clock'
import { getDatePart } from './calendar_date'
import { listLocalDays } from './widget_days'

function listStartTimes(firstDate: string, timeZone: string) {
  return listLocalDays(firstDate, 2, timeZone).map(({ startTimestamp }) =>
    new Date(startTimestamp).toISOString()
  )
}

test('the day on which DST starts has 23 hours', () => {
  expect(listStartTimes('2027-03-28', 'Europe/Paris')).toEqual([
    '2027-03-27T23:00:00.000Z',
    '2027-03-28T22:00:00.000Z'
  ])
})

test('a day whose midnight DST skips starts at 01:00', () => {
  expect(listStartTimes('2027-03-14', 'America/Havana')).toEqual([
    '2027-03-14T05:00:00.000Z',
    '2027-03-15T04:00:00.000Z'
  ])
})

test('each day starts at the instant when the clock changes to its date', () => {
  const timeZoneArbitrary = fc.constantFrom(
    'America/Havana',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Etc/GMT+12',
    'Europe/Paris',
    'Pacific/Kiritimati'
  )
  fc.assert(
    fc.property(dateArbitrary, timeZoneArbitrary, (firstDate, timeZone) => {
      const readDate = (timestamp: number) =>
        getDatePart(readLocalTime(timestamp, timeZone).now)
      for (const day of listLocalDays(firstDate, 32, timeZone)) {
        expect(readDate(day.startTimestamp)).toBe(day.date)
        expect(readDate(day.startTimestamp - 1)).not.toBe(day.date)
      }
    })
  )
})
