import type { CalendarDate } from '../../domain/calendar_date'
import type { PaperSize } from '../../services/pdf/pdf_exporter'

const LETTER: PaperSize = { width: 612, height: 792 }
const A4: PaperSize = { width: 595, height: 842 }

/** The regions whose default paper is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

/** Keeps the name far below the 255 bytes that a file system allows. */
const MAX_SUBJECT_LENGTH = 40

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4
}

/** Keeps only the letters and digits of `subject`, so it cannot affect the path. */
export function createReportFileName(
  subject: string,
  date: CalendarDate
): string {
  const shortSubject = [...subject.normalize('NFC')]
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('')
  const words = shortSubject.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  return `${['Pawrasol', ...words, date].join('-')}.pdf`
}
