import type { LocalDateTime } from '../../domain/calendar_date'

export interface LocalTime {
  now: LocalDateTime
  /** An IANA identifier. */
  timeZone: string
}

export interface Clock {
  /** Returns milliseconds since the epoch. */
  getTimestamp(): number
  getLocalTime(): LocalTime
}
