import { en } from './en'
import { fr } from './fr'
import { formatDaysLeft } from './labels'
import { getTranslator } from './translator'

/** Replaces each string of `resource` with its sorted placeholders. */
function mapToPlaceholders(resource: object | string): unknown {
  if (typeof resource === 'string')
    return (resource.match(/\{\{.*?\}\}/g) ?? []).sort()
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [
      key,
      mapToPlaceholders(value)
    ])
  )
}

test('both languages use the same placeholders for each key', () => {
  expect(mapToPlaceholders(fr)).toEqual(mapToPlaceholders(en))
})

test.each([
  [0, '0 jour'],
  [1, '1 jour'],
  [2, '2 jours']
])(
  'without native Intl.PluralRules, %i days in French is %j',
  (count, expected) => {
    expect(getTranslator('fr')('common.dayCount', { count })).toBe(expected)
  }
)

test('a count of 0 selects the _zero key', () => {
  expect(getTranslator('en')('petEditor.deleteMessage', { count: 0 })).toBe(
    en.petEditor.deleteMessage_zero
  )
})

test.each([
  [0, 'Due today'],
  [1, '1 day left'],
  [-2, '2 days late']
])('daysLeft %i reads %j', (daysLeft, expected) => {
  expect(formatDaysLeft(getTranslator('en'), daysLeft)).toBe(expected)
})
