import type { Clock, LocalTime } from './clock'

/**
 * Reads `timestamp` in `timeZone`, or in the device's current zone.
 *
 * Hermes caches the UTC offset behind the local getters of `Date`, so they stay
 * wrong after travel. A newly constructed formatter reads the current zone.
 * `formatToParts` mislabels parts on iOS, so the digits are read by position.
 */
export function readLocalTime(timestamp: number, timeZone?: string): LocalTime {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23'
  })
  const [month, day, year, hour, minute, second] = formatter
    .format(timestamp)
    .split(/\D+/)
  return {
    now: `${year}-${month}-${day}T${hour}:${minute}:${second}`,
    timeZone: formatter.resolvedOptions().timeZone
  }
}

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  getLocalTime: () => readLocalTime(Date.now())
}
