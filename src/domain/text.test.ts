import { countTrimmedGraphemes, foldText } from './text'

test.each([
  ['👨‍👩‍👧‍👦', 1],
  ['🇫🇷', 1],
  ['e\u0301', 1],
  [' a\nb ', 3],
  [' \n', 0]
])('%j counts as %i characters', (text, expected) => {
  expect(countTrimmedGraphemes(text)).toBe(expected)
})

test.each([
  ['ŒIL', 'oeil'],
  ['Réaction', 'reaction'],
  ['Straße', 'strasse'],
  ['d’appétit', "d'appetit"],
  ['a\u00a0\n b', 'a b']
])('%j folds to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected)
})
