import {
  addDays,
  addSeconds,
  countSecondsBetween,
  getDatePart,
  isCalendarDate,
  type CalendarDate,
  type LocalDateTime
} from './calendar_date'
import { isId, isObject, isOneOf } from './data_record'
import type { Pet } from './pet'
import type { PetHistory } from './pet_document'
import { COVER_TYPES, type CoverType } from './product'
import { listCoverages, type Coverage } from './protection'
import { compareStrings } from './text'

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_SCHEDULED_REMINDERS = 60
const REMINDER_TIME = '09:00:00'
const CATCH_UP_DELAY_SECONDS = 30
const MAX_ZONE_DIFFERENCE_SECONDS = 26 * 3600

/** A notification that iOS accepted. iOS itself keeps no delivery history. */
export interface Reminder {
  petId: string
  coverType: CoverType
  expiryDate: CalendarDate
  fireAt: LocalDateTime
  /** The zone in which it was scheduled. */
  timeZone: string
  state: 'scheduled' | 'fired'
}

export interface PlannedReminder {
  pet: Pet
  coverage: Coverage
  fireAt: LocalDateTime
}

export interface ReminderOptions {
  now: LocalDateTime
  leadDays: number
}

export function isReminder(value: unknown): value is Reminder {
  return (
    isObject(value) &&
    isId(value.petId) &&
    isOneOf(value.coverType, COVER_TYPES) &&
    isCalendarDate(value.expiryDate) &&
    typeof value.fireAt === 'string' &&
    typeof value.timeZone === 'string' &&
    isOneOf(value.state, ['scheduled', 'fired'])
  )
}

export function getNotificationId(petId: string, coverType: CoverType): string {
  return `${petId}:${coverType}`
}

/** Marks reminders whose time has passed as fired, and drops expired ones. */
export function advanceReminders(
  reminders: Reminder[],
  now: LocalDateTime
): Reminder[] {
  const today = getDatePart(now)
  return reminders
    .filter((reminder) => reminder.expiryDate >= today)
    .map((reminder) =>
      reminder.fireAt <= now ? { ...reminder, state: 'fired' } : reminder
    )
}

/**
 * After westward travel, the fire time of a delivered reminder can be in the
 * future again. Such a reminder has left the pending list, so it has fired.
 */
export function markFiredBeforeTravel(
  reminders: Reminder[],
  pendingIds: string[],
  { now, timeZone }: { now: LocalDateTime; timeZone: string }
): Reminder[] {
  return reminders.map((reminder) => {
    const hasFired =
      reminder.timeZone !== timeZone &&
      !pendingIds.includes(
        getNotificationId(reminder.petId, reminder.coverType)
      ) &&
      countSecondsBetween(now, reminder.fireAt) <= MAX_ZONE_DIFFERENCE_SECONDS
    return hasFired ? { ...reminder, state: 'fired' } : reminder
  })
}

function getReminderTime(date: CalendarDate): LocalDateTime {
  return `${date}T${REMINDER_TIME}`
}

function getCatchUpTime(
  expiryDate: CalendarDate,
  reminders: Reminder[],
  now: LocalDateTime
): LocalDateTime {
  const today = getDatePart(now)
  if (now < getReminderTime(today)) return getReminderTime(today)
  if (today < expiryDate) return getReminderTime(addDays(today, 1))
  // An imminent reminder keeps its time, so that rescheduling cannot postpone it.
  const imminent = reminders.find(
    ({ fireAt }) => countSecondsBetween(now, fireAt) <= CATCH_UP_DELAY_SECONDS
  )
  return imminent?.fireAt ?? addSeconds(now, CATCH_UP_DELAY_SECONDS)
}

/** `reminders` holds the records of one pet, cover type and `expiryDate`. */
function getFireTime(
  expiryDate: CalendarDate,
  reminders: Reminder[],
  { now, leadDays }: ReminderOptions
): LocalDateTime | undefined {
  if (expiryDate < getDatePart(now)) return undefined

  const firedDates = reminders
    .filter(({ state }) => state === 'fired')
    .map(({ fireAt }) => getDatePart(fireAt))
  const regularDate = addDays(expiryDate, -leadDays)
  const regularTime = getReminderTime(regularDate)
  if (regularTime > now) {
    return firedDates.includes(regularDate) ? undefined : regularTime
  }
  return firedDates.length > 0
    ? undefined
    : getCatchUpTime(expiryDate, reminders, now)
}

/**
 * Lists the reminders that should be pending, soonest first.
 * `reminders` is the result of `advanceReminders` for the same `now`.
 */
export function planReminders(
  histories: PetHistory[],
  reminders: Reminder[],
  options: ReminderOptions
): PlannedReminder[] {
  const plan: PlannedReminder[] = []
  for (const { pet, treatments } of histories) {
    const petReminders = reminders.filter(({ petId }) => petId === pet.id)
    for (const coverage of listCoverages(treatments)) {
      const coverageReminders = petReminders.filter(
        ({ coverType, expiryDate }) =>
          coverType === coverage.coverType && expiryDate === coverage.expiryDate
      )
      const fireAt = getFireTime(
        coverage.expiryDate,
        coverageReminders,
        options
      )
      if (fireAt) plan.push({ pet, coverage, fireAt })
    }
  }
  return plan
    .sort((left, right) => compareStrings(left.fireAt, right.fireAt))
    .slice(0, MAX_SCHEDULED_REMINDERS)
}
