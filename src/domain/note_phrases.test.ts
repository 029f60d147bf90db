import { en } from '../i18n/en'
import { fr } from '../i18n/fr'
import {
  appendPhrase,
  appendUpdate,
  fitsInNotes,
  isPhraseUsed
} from './note_phrases'

test.each([
  ['', 'With food', 'With food'],
  ['With food', 'No reaction', 'With food. No reaction'],
  ['Fine!  ', 'No reaction', 'Fine! No reaction'],
  ['Fine,', 'With food', 'Fine, with food'],
  ['Fine\n', 'With food', 'Fine\nWith food'],
  ['Fine', 'Weight: …', 'Fine. Weight: '],
  ['Given by ', 'With food', 'Given by \nWith food']
])('in English, %j and %j give %j', (notes, label, expected) => {
  expect(appendPhrase(notes, label, Object.values(en.phrases))).toBe(expected)
})

test.each([
  ['Avec un repas', fr.phrases.weight, 'Avec un repas. Poids\u00a0: '],
  ['« Bien ! »', fr.phrases.vomited, '« Bien ! » A vomi après '],
  ['Poids : ', fr.phrases.withFood, 'Poids : \nAvec un repas']
])('in French, %j and %j give %j', (notes, label, expected) => {
  expect(appendPhrase(notes, label, Object.values(fr.phrases))).toBe(expected)
})

test.each([
  ['Fine, given by Sam', true],
  ['Given late', false]
])('in %j, "Given by…" counts as used: %s', (notes, expected) => {
  expect(isPhraseUsed(notes, 'Given by…')).toBe(expected)
})

test.each([
  [489, true],
  [490, false]
])('after %i letters, "With food" fits: %s', (length, expected) => {
  expect(fitsInNotes(appendPhrase('a'.repeat(length), 'With food', []))).toBe(
    expected
  )
})

test.each([
  ['', 'Jan 10: '],
  ['Fine ', 'Fine\nJan 10: '],
  ['Fine\nJan 10: ', 'Fine\nJan 10: ']
])('a dated update of %j gives %j', (notes, expected) => {
  expect(appendUpdate(notes, 'Jan 10:')).toBe(expected)
})
