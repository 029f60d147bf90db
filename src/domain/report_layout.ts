import type { Treatment } from './treatment'

// WebKit does not repeat a table's header on a new page, and can split a row.
// So the history is a series of unbreakable tables, each shorter than a page and
// with its own header. Heights are estimated in lines; a page holds about 50.

const MAX_TABLE_LINES = 22
const ROW_PADDING_LINES = 0.7
const NOTE_CHARACTERS_PER_LINE = 36
const PRODUCT_CHARACTERS_PER_LINE = 18
const LOT_CHARACTERS_PER_LINE = 9

export interface ReportRow {
  treatment: Treatment
  notes: string
  /** True if `notes` continues the note of the previous row. */
  isContinuation: boolean
}

function countWrappedLines(text: string, charactersPerLine: number): number {
  return text
    .split('\n')
    .reduce(
      (count, line) =>
        count + Math.max(1, Math.ceil(line.length / charactersPerLine)),
      0
    )
}

/** Splits `items` into runs of at most `MAX_TABLE_LINES` lines, or of one item. */
function groupByHeight<Item>(
  items: Item[],
  countLines: (item: Item) => number
): Item[][] {
  const groups: Item[][] = []
  let groupLines = Infinity
  for (const item of items) {
    const itemLines = countLines(item)
    if (groupLines + itemLines > MAX_TABLE_LINES) {
      groups.push([])
      groupLines = 0
    }
    groups.at(-1)?.push(item)
    groupLines += itemLines
  }
  return groups
}

/** A note of many short lines can be taller than a page, so it takes several rows. */
function createRows(treatment: Treatment): ReportRow[] {
  const lines = (treatment.notes ?? '').split('\n')
  return groupByHeight(lines, (line) =>
    countWrappedLines(line, NOTE_CHARACTERS_PER_LINE)
  ).map((group, index) => ({
    treatment,
    notes: group.join('\n'),
    isContinuation: index > 0
  }))
}

function countRowLines({ treatment, notes }: ReportRow): number {
  const textLines = Math.max(
    countWrappedLines(notes, NOTE_CHARACTERS_PER_LINE),
    countWrappedLines(
      treatment.productNameSnapshot,
      PRODUCT_CHARACTERS_PER_LINE
    ),
    countWrappedLines(treatment.lotNumber ?? '', LOT_CHARACTERS_PER_LINE)
  )
  return textLines + ROW_PADDING_LINES
}

export function splitIntoTables(treatments: Treatment[]): ReportRow[][] {
  return groupByHeight(treatments.flatMap(createRows), countRowLines)
}
