import { readLocalTime } from './system_clock'

test.each([
  ['2027-01-10T05:00:00Z', 'America/New_York', '2027-01-10T00:00:00'],
  ['2027-01-10T04:59:59Z', 'America/New_York', '2027-01-09T23:59:59'],
  ['2027-12-31T10:00:00Z', 'Pacific/Kiritimati', '2028-01-01T00:00:00'],
  ['2027-01-10T06:30:00Z', 'Asia/Kathmandu', '2027-01-10T12:15:00'],
  ['2027-03-28T00:59:59Z', 'Europe/Paris', '2027-03-28T01:59:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Paris', '2027-03-28T03:00:00'],
  ['2027-10-31T01:00:00Z', 'Europe/Paris', '2027-10-31T02:00:00']
])('%s in %s reads %s', (instant, timeZone, expected) => {
  expect(readLocalTime(Date.parse(instant), timeZone).now).toBe(expected)
})
