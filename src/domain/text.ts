import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Returns the length that counters and validation use: graphemes after trimming. */
export function countTrimmedGraphemes(text: string): number {
  return countGraphemes(text.trim())
}

/** Trims `text`, and returns undefined for a blank value. */
export function trimOptionalText(text: string): string | undefined {
  return text.trim() || undefined
}

const COMBINING_MARKS = /[\u0300-\u036f]/g
const FOLDED_CHARACTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
}
const FOLDED_CHARACTER_PATTERN = /[œæßøłς‘’“”]/g

/** Removes differences of case, accents, ligatures, quote style and whitespace. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(
      FOLDED_CHARACTER_PATTERN,
      (match) => FOLDED_CHARACTERS[match] ?? ''
    )
    .replace(/\s+/g, ' ')
}

export function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}
