import { graphemeSegments } from 'unicode-segmenter/grapheme'
import { memoizeByIdentity } from './memoize'
import { foldText } from './text'
import type { Treatment } from './treatment'

export interface HistoryFilter {
  query: string
  isNotesOnly: boolean
}

export interface TextSegment {
  text: string
  isMatch: boolean
}

// A folded query has no line break, so a match cannot span two fields.
const getSearchText = memoizeByIdentity((treatment: Treatment): string =>
  [treatment.productNameSnapshot, treatment.lotNumber, treatment.notes]
    .map((text) => foldText(text ?? ''))
    .join('\n')
)

export function searchHistory(
  treatments: Treatment[],
  { query, isNotesOnly }: HistoryFilter
): Treatment[] {
  const foldedQuery = foldText(query).trim()
  return treatments.filter(
    (treatment) =>
      (!isNotesOnly || treatment.notes !== undefined) &&
      (foldedQuery === '' || getSearchText(treatment).includes(foldedQuery))
  )
}

interface FoldedText {
  foldedText: string
  /** For each index of `foldedText`, the range of its grapheme in the source. */
  sourceRanges: { start: number; end: number }[]
}

function foldWithSourceRanges(text: string): FoldedText {
  const foldedGraphemes = new Map<string, string>()
  const result: FoldedText = { foldedText: '', sourceRanges: [] }
  let previous = ''
  for (const { segment, index } of graphemeSegments(text)) {
    const folded = foldedGraphemes.get(segment) ?? foldText(segment)
    foldedGraphemes.set(segment, folded)
    if (folded === ' ' && previous === ' ') continue
    previous = folded
    result.foldedText += folded
    while (result.sourceRanges.length < result.foldedText.length) {
      result.sourceRanges.push({ start: index, end: index + segment.length })
    }
  }
  return result
}

/** Splits `text` at the matches of `query`. The segments join to `text`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const foldedQuery = foldText(query).trim()
  if (foldedQuery === '' || !foldText(text).includes(foldedQuery)) {
    return [{ text, isMatch: false }]
  }
  const { foldedText, sourceRanges } = foldWithSourceRanges(text)
  const segments: TextSegment[] = []
  let offset = 0
  let matchIndex = foldedText.indexOf(foldedQuery)
  while (matchIndex >= 0) {
    const matchEnd = matchIndex + foldedQuery.length
    const start = Math.max(offset, sourceRanges[matchIndex]?.start ?? offset)
    const end = sourceRanges[matchEnd - 1]?.end ?? text.length
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true }
    )
    offset = end
    matchIndex = foldedText.indexOf(foldedQuery, matchEnd)
  }
  segments.push({ text: text.slice(offset), isMatch: false })
  return segments.filter((segment) => segment.text !== '')
}
