import {
  getDatePart,
  toEpochDay,
  type CalendarDate,
  type LocalDateTime
} from './calendar_date'
import { MAX_PROTECTION_DAYS } from './product'
import type { Coverage } from './protection'
import type { Treatment } from './treatment'

/** The axis shows this many days on each side of today. */
export const TIMELINE_RADIUS_DAYS = 40
const AXIS_DAYS = 2 * TIMELINE_RADIUS_DAYS + 1
const MINUTES_PER_DAY = 24 * 60

/** Positions on the axis, which runs from 0 to 1. A bar can extend past it. */
export interface TimelineBar {
  treatmentId: string
  start: number
  end: number
}

export interface TimelineRow {
  current: TimelineBar
  /** The other doses that reach the axis, oldest first. */
  others: TimelineBar[]
}

function getPosition(dayOffset: number): number {
  return (dayOffset + TIMELINE_RADIUS_DAYS) / AXIS_DAYS
}

/** A bar runs from the start of the given date to the end of the expiry date. */
function createBar(treatment: Treatment, todayEpochDay: number): TimelineBar {
  const givenOffset = toEpochDay(treatment.givenDate) - todayEpochDay
  return {
    treatmentId: treatment.id,
    start: getPosition(givenOffset),
    end: getPosition(givenOffset + treatment.protectionDaysSnapshot + 1)
  }
}

export function getNowPosition(now: LocalDateTime): number {
  const [hour = 0, minute = 0] = now
    .slice(getDatePart(now).length + 1)
    .split(':')
    .map(Number)
  return getPosition((hour * 60 + minute) / MINUTES_PER_DAY)
}

export function isOnAxis({ start, end }: TimelineBar): boolean {
  return end > 0 && start < 1
}

/** `treatments` is newest first. The work does not grow with older history. */
export function createTimelineRow(
  treatments: Treatment[],
  { coverType, treatment: currentTreatment }: Coverage,
  today: CalendarDate
): TimelineRow {
  const todayEpochDay = toEpochDay(today)
  const earliestStart = getPosition(
    -TIMELINE_RADIUS_DAYS - MAX_PROTECTION_DAYS - 1
  )
  const current = createBar(currentTreatment, todayEpochDay)
  const others: TimelineBar[] = []
  let next = current

  for (const treatment of treatments) {
    const bar = createBar(treatment, todayEpochDay)
    if (bar.start < earliestStart) break
    if (
      treatment === currentTreatment ||
      !treatment.coversSnapshot.includes(coverType)
    )
      continue
    // A bar stops at the start of the next dose, unless it outlasts that dose.
    if (bar.end > next.start && bar.end <= next.end) bar.end = next.start
    if (bar.end <= bar.start) continue
    if (isOnAxis(bar)) others.unshift(bar)
    next = bar
  }
  return { current, others }
}
