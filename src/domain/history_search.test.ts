import fc from 'fast-check'
import { unicodeTextArbitrary } from '../../tests/support/arbitraries'
import { createDose } from '../../tests/support/test_device'
import { searchHistory, splitByMatches } from './history_search'

const dose = createDose(0, { notes: 'Œil rouge (2 h)', lotNumber: '007A' })

test.each(['oeil', ' ROUGÉ ', '(2', '007a', 'heartgard'])(
  '%j matches',
  (query) => {
    expect(searchHistory([dose], { query, isNotesOnly: false })).toEqual([dose])
  }
)

test.each(['.*', '[', '\\', 'plus 007'])('%j does not match', (query) => {
  expect(searchHistory([dose], { query, isNotesOnly: false })).toEqual([])
})

test('isNotesOnly omits treatments without a note', () => {
  expect(
    searchHistory([dose, createDose(1)], { query: '', isNotesOnly: true })
  ).toEqual([dose])
})

test.each([
  ['Son œil, l’Œil', 'oeil', ['œil', 'Œil']],
  ['cafe\u0301 noir', 'café', ['cafe\u0301']],
  ['🐶 with \n food', 'with food', ['with \n food']]
])('in %j, %j highlights %j', (text, query, expected) => {
  const matches = splitByMatches(text, query).filter(({ isMatch }) => isMatch)
  expect(matches.map((match) => match.text)).toEqual(expected)
})

test('the segments join to the source for any text', () => {
  fc.assert(
    fc.property(
      unicodeTextArbitrary,
      fc.nat(8),
      fc.nat(4),
      (text, start, length) => {
        const segments = splitByMatches(text, text.slice(start, start + length))
        expect(segments.map((segment) => segment.text).join('')).toBe(text)
      }
    ),
    { numRuns: 500 }
  )
})
