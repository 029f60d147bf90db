import { formatDate, formatDateNear } from './date_formats'

test.each([
  ['2027-01-05', 'en', 'medium', 'Jan 5, 2027'],
  ['2027-01-05', 'en', 'long', 'January 5, 2027'],
  ['2027-08-01', 'fr', 'long', '1er août 2027'],
  ['2027-02-11', 'fr', 'short', '11 févr.']
] as const)(
  '%s in %s and the %s style is %j',
  (date, language, style, expected) => {
    expect(formatDate(date, language, style)).toBe(expected)
  }
)

test.each([
  ['2026-12-20', 'Dec 20'],
  ['2028-01-10', 'Jan 10, 2028']
])('%s near 2027-01-10 is %j', (date, expected) => {
  expect(formatDateNear(date, '2027-01-10', 'en')).toBe(expected)
})
