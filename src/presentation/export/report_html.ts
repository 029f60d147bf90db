import type { TFunction } from 'i18next'
import type { CalendarDate } from '../../domain/calendar_date'
import type { PetHistory } from '../../domain/pet_document'
import { COVER_TYPES } from '../../domain/product'
import {
  findCoverage,
  getCoverageStatus,
  type StatusOptions
} from '../../domain/protection'
import { splitIntoTables, type ReportRow } from '../../domain/report_layout'
import type { Language } from '../../domain/settings'
import { getExpiryDate } from '../../domain/treatment'
import { formatDate } from '../../i18n/date_formats'
import { formatPetKind } from '../../i18n/labels'
import { getTranslator } from '../../i18n/translator'
import { REPORT_STYLES } from './report_styles'

export interface ReportOptions extends StatusOptions {
  language: Language
}

interface ReportContext extends ReportOptions {
  t: TFunction
  formatCellDate(date: CalendarDate): string
}

/** The width of each column, in percent. */
const SUMMARY_COLUMNS = { protection: 21, nextDue: 21, status: 21, product: 37 }
const HISTORY_COLUMNS = {
  date: 15,
  product: 19,
  lot: 13,
  notes: 36,
  protectsUntil: 17
}
type ColumnName = keyof typeof SUMMARY_COLUMNS | keyof typeof HISTORY_COLUMNS

const EMPTY_CELL = '–'

/** Caches each date, because a long history repeats them and formatting is slow. */
function createDateFormatter(
  language: Language
): (date: CalendarDate) => string {
  const textsByDate = new Map<CalendarDate, string>()
  return (date) => {
    const text = textsByDate.get(date) ?? formatDate(date, language)
    textsByDate.set(date, text)
    return text
  }
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** `text` is escaped here, and user text reaches the report in no other way. */
function renderText(tag: string, text: string, attributes = ''): string {
  return `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`
}

function renderRow(cells: string[], attributes = ''): string {
  return `<tr${attributes}>${cells.map((cell) => renderText('td', cell)).join('')}</tr>`
}

function renderHeaderRow(
  columns: Partial<Record<ColumnName, number>>,
  t: TFunction
): string {
  const cells = (Object.keys(columns) as ColumnName[]).map((name) =>
    renderText(
      'th',
      t(`report.columns.${name}`),
      ` style="width:${columns[name]}%"`
    )
  )
  return `<tr>${cells.join('')}</tr>`
}

function renderSummary(
  { pet, treatments }: PetHistory,
  context: ReportContext
): string {
  const { t, formatCellDate } = context
  const rows = COVER_TYPES.map((coverType) => {
    const coverage = findCoverage(treatments, coverType)
    const status = getCoverageStatus(coverage, context)
    const isDue = status === 'overdue' || status === 'expiringSoon'
    return renderRow(
      [
        t(`coverType.${coverType}`),
        coverage ? formatCellDate(coverage.expiryDate) : EMPTY_CELL,
        t(`status.${status}`),
        coverage?.treatment.productNameSnapshot ?? EMPTY_CELL
      ],
      isDue ? ' style="font-weight:bold"' : ''
    )
  })
  return `<div class="block">
    ${renderText('h2', pet.name)}
    ${renderText('p', formatPetKind(t, pet))}
    ${renderText('h3', t('report.nextDue'))}
    <table>${renderHeaderRow(SUMMARY_COLUMNS, t)}${rows.join('')}</table>
  </div>`
}

function renderHistoryRow(
  { treatment, notes, isContinuation }: ReportRow,
  { t, formatCellDate }: ReportContext
): string {
  if (isContinuation)
    return renderRow([t('report.continued'), '', '', notes, ''])
  return renderRow([
    formatCellDate(treatment.givenDate),
    treatment.productNameSnapshot,
    treatment.lotNumber ?? EMPTY_CELL,
    notes || EMPTY_CELL,
    formatCellDate(getExpiryDate(treatment))
  ])
}

function renderPet(history: PetHistory, context: ReportContext): string {
  const { t } = context
  const headerRow = renderHeaderRow(HISTORY_COLUMNS, t)
  const firstHeading = renderText('h3', t('report.treatments'))
  const laterHeading = renderText(
    'h3',
    t('report.treatmentsContinued', { name: history.pet.name }),
    ' class="continued"'
  )
  const tables = splitIntoTables(history.treatments).map((rows, index) => {
    const body = rows.map((row) => renderHistoryRow(row, context)).join('')
    const heading = index === 0 ? firstHeading : laterHeading
    return `<div class="block">${heading}<table>${headerRow}${body}</table></div>`
  })
  return `<section>${renderSummary(history, context)}${tables.join('')}</section>`
}

function renderUntreatedPet({ pet }: PetHistory, { t }: ReportContext): string {
  const text = t('report.untreated', {
    name: pet.name,
    kind: formatPetKind(t, pet)
  })
  return renderText('p', text, ' class="untreated"')
}

export function createReportHtml(
  histories: PetHistory[],
  options: ReportOptions
): string {
  const { language, today } = options
  const t = getTranslator(language)
  const context = {
    ...options,
    t,
    formatCellDate: createDateFormatter(language)
  }
  const treated = histories.filter(({ treatments }) => treatments.length > 0)
  const untreated = histories.filter(
    ({ treatments }) => treatments.length === 0
  )
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  ${renderText('title', t('report.title'))}
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    ${renderText('h1', t('report.title'))}
    ${renderText('span', t('report.printed', { date: formatDate(today, language, 'long') }))}
  </header>
  ${treated.map((history) => renderPet(history, context)).join('')}
  ${untreated.map((history) => renderUntreatedPet(history, context)).join('')}
</body>
</html>`
}
