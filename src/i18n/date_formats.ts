import dayjs from 'dayjs'
import 'dayjs/locale/fr'
import { countDaysBetween, type CalendarDate } from '../domain/calendar_date'
import type { Language } from '../domain/settings'

export type DateStyle = 'short' | 'medium' | 'long'

const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: { short: 'MMM D', medium: 'MMM D, YYYY', long: 'MMMM D, YYYY' },
  fr: { short: 'D MMM', medium: 'D MMM YYYY', long: 'D MMMM YYYY' }
}

/** Within this distance, a date is unambiguous without its year. */
const MAX_YEARLESS_DAYS = 150

export function formatDate(
  date: CalendarDate,
  language: Language,
  style: DateStyle = 'medium'
): string {
  const text = dayjs
    .utc(date)
    .locale(language)
    .format(DATE_PATTERNS[language][style])
  return language === 'fr' ? text.replace(/^1 /, '1er ') : text
}

/** Omits the year when `date` is close to `referenceDate`. */
export function formatDateNear(
  date: CalendarDate,
  referenceDate: CalendarDate,
  language: Language
): string {
  const distance = Math.abs(countDaysBetween(referenceDate, date))
  return formatDate(
    date,
    language,
    distance <= MAX_YEARLESS_DAYS ? 'short' : 'medium'
  )
}
