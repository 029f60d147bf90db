import dayjs from 'dayjs'
import utc from 'dayjs/plugin/utc'

dayjs.extend(utc)

/** `YYYY-MM-DD`, without a time zone. Values compare as strings. */
export type CalendarDate = string

/** `YYYY-MM-DDTHH:mm:ss` on the device's clock. Values compare as strings. */
export type LocalDateTime = string

const MILLISECONDS_PER_DAY = 86_400_000
const SHORT_MONTHS = ['04', '06', '09', '11']
const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

/** Runs on every stored treatment at launch, so it parses only late February. */
export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) {
    return false
  }
  const day = value.slice(8)
  if (day <= '28') return true
  const month = value.slice(5, 7)
  if (month === '02') return addDays(value, 0) === value
  return day !== '31' || !SHORT_MONTHS.includes(month)
}

/** Returns the day count since 1970-01-01. Cheap enough for a loop over a history. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY
}

export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate
): number {
  return toEpochDay(endDate) - toEpochDay(startDate)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDatePart(dayjs.utc(date).add(dayCount, 'day').toISOString())
}

export function getDatePart(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 10)
}

export function addSeconds(
  dateTime: LocalDateTime,
  secondCount: number
): LocalDateTime {
  return dayjs
    .utc(dateTime)
    .add(secondCount, 'second')
    .format('YYYY-MM-DDTHH:mm:ss')
}

export function countSecondsBetween(
  startTime: LocalDateTime,
  endTime: LocalDateTime
): number {
  return dayjs.utc(endTime).diff(dayjs.utc(startTime), 'second')
}
