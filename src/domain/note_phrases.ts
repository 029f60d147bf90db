import { countTrimmedGraphemes, foldText } from './text'
import { MAX_NOTES_LENGTH } from './treatment_form'

export const NOTE_PHRASES = [
  'withFood',
  'noReaction',
  'vomited',
  'givenBy',
  'weight',
  'spatOut',
  'appliedToNeck',
  'itching',
  'tired',
  'bathed',
  'parasitesSeen'
] as const

/** A label that ends with an ellipsis is completed by the owner. */
const ELLIPSIS_PATTERN = /\s*…$/

function getPhraseText(label: string): string {
  return label.replace(ELLIPSIS_PATTERN, ' ')
}

export function isPhraseUsed(notes: string, label: string): boolean {
  return foldText(notes).includes(foldText(getPhraseText(label)).trim())
}

export function fitsInNotes(notes: string): boolean {
  return countTrimmedGraphemes(notes) <= MAX_NOTES_LENGTH
}

/**
 * Appends the phrase `label` to `notes`. `allLabels` identifies a phrase that
 * the owner has not completed yet, which the new one must not continue.
 */
export function appendPhrase(
  notes: string,
  label: string,
  allLabels: string[]
): string {
  const phrase = getPhraseText(label)
  const text = notes.trimEnd()
  if (text === '') return phrase
  if (/\n[ \t]*$/.test(notes)) return notes + phrase

  const endsWithOpenPhrase = allLabels.some(
    (other) =>
      ELLIPSIS_PATTERN.test(other) &&
      foldText(text).endsWith(foldText(getPhraseText(other)).trim())
  )
  if (endsWithOpenPhrase) return `${text} \n${phrase}`
  if (/[,;:]$/.test(text)) {
    return `${text} ${phrase.charAt(0).toLowerCase()}${phrase.slice(1)}`
  }
  const endsSentence = /[.!?…]\s?["”»)]?$/.test(text)
  return `${text}${endsSentence ? '' : '.'} ${phrase}`
}

/** Starts a line with `datePrefix`, unless `notes` already ends with one. */
export function appendUpdate(notes: string, datePrefix: string): string {
  const text = notes.trimEnd()
  if (text.endsWith(datePrefix)) return `${text} `
  return text === '' ? `${datePrefix} ` : `${text}\n${datePrefix} `
}
