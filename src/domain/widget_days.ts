import { addDays, type CalendarDate } from './calendar_date'

export interface LocalDay {
  date: CalendarDate
  /** The first instant of `date` in the time zone. */
  startTimestamp: number
}

/** Every UTC offset is a multiple of 15 minutes, from -12 to +14 hours. */
const OFFSET_STEP_MILLISECONDS = 15 * 60_000
const MIN_OFFSET_STEPS = -12 * 4
const MAX_OFFSET_STEPS = 14 * 4

/**
 * Finds the first instant of `date` by binary search, which also works where
 * DST skips or repeats midnight.
 */
function findDayStart(
  date: CalendarDate,
  formatter: Intl.DateTimeFormat
): number {
  const getTimestamp = (offsetSteps: number): number =>
    Date.parse(date) - offsetSteps * OFFSET_STEP_MILLISECONDS
  let low = MIN_OFFSET_STEPS
  let high = MAX_OFFSET_STEPS
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    const [month, day, year] = formatter
      .format(getTimestamp(middle))
      .split(/\D+/)
    if (`${year}-${month}-${day}` >= date) low = middle
    else high = middle - 1
  }
  return getTimestamp(low)
}

/**
 * Lists `dayCount` days from `firstDate`. It uses a formatter because Hermes
 * caches the UTC offset behind the local methods of `Date`.
 */
export function listLocalDays(
  firstDate: CalendarDate,
  dayCount: number,
  timeZone: string
): LocalDay[] {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit'
  })
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index)
    return { date, startTimestamp: findDayStart(date, formatter) }
  })
}
