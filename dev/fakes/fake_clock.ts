import type { Clock, LocalTime } from '../../src/services/clock/clock'
import { readLocalTime } from '../../src/services/clock/system_clock'

/** Follows `Date.now`, which fake timers control, in a settable zone. */
export class FakeClock implements Clock {
  /** Undefined selects the zone of the process. */
  timeZone: string | undefined
  skewMilliseconds = 0

  getTimestamp(): number {
    return Date.now() + this.skewMilliseconds
  }

  getLocalTime(): LocalTime {
    return readLocalTime(this.getTimestamp(), this.timeZone)
  }
}
