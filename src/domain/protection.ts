import {
  countDaysBetween,
  toEpochDay,
  type CalendarDate
} from './calendar_date'
import { memoizeByIdentity } from './memoize'
import type { PetHistory } from './pet_document'
import { COVER_TYPES, MAX_PROTECTION_DAYS, type CoverType } from './product'
import { compareStrings } from './text'
import { getExpiryDate, type Treatment } from './treatment'

export type ProtectionStatus =
  'overdue' | 'expiringSoon' | 'protected' | 'noRecord'

/** The current treatment of one cover type. It does not depend on the date. */
export interface Coverage {
  coverType: CoverType
  treatment: Treatment
  expiryDate: CalendarDate
}

export interface StatusOptions {
  today: CalendarDate
  leadDays: number
}

export interface Protection {
  status: ProtectionStatus
  daysLeft: number
}

/** `treatments` is newest first, so a tie in expiry goes to the lower index. */
function findCurrentTreatment(
  treatments: Treatment[],
  coverType: CoverType
): Treatment | undefined {
  let current: Treatment | undefined
  let currentExpiryDay = -Infinity
  for (const treatment of treatments) {
    if (!treatment.coversSnapshot.includes(coverType)) continue
    const givenDay = toEpochDay(treatment.givenDate)
    if (givenDay + MAX_PROTECTION_DAYS <= currentExpiryDay) break
    const expiryDay = givenDay + treatment.protectionDaysSnapshot
    if (expiryDay > currentExpiryDay) {
      current = treatment
      currentExpiryDay = expiryDay
    }
  }
  return current
}

/** Lists the logged cover types, soonest due first. */
export const listCoverages = memoizeByIdentity(
  (treatments: Treatment[]): Coverage[] =>
    COVER_TYPES.flatMap((coverType) => {
      const treatment = findCurrentTreatment(treatments, coverType)
      return treatment
        ? { coverType, treatment, expiryDate: getExpiryDate(treatment) }
        : []
    }).sort((left, right) => compareStrings(left.expiryDate, right.expiryDate))
)

export function findCoverage(
  treatments: Treatment[],
  coverType: CoverType
): Coverage | undefined {
  return listCoverages(treatments).find(
    (coverage) => coverage.coverType === coverType
  )
}

/** Returns the coverage with the earliest expiry, even a past one. */
export function findNextDue(treatments: Treatment[]): Coverage | undefined {
  return listCoverages(treatments)[0]
}

export function getProtection(
  expiryDate: CalendarDate,
  { today, leadDays }: StatusOptions
): Protection {
  const daysLeft = countDaysBetween(today, expiryDate)
  if (daysLeft < 0) return { status: 'overdue', daysLeft }
  if (daysLeft <= leadDays) return { status: 'expiringSoon', daysLeft }
  return { status: 'protected', daysLeft }
}

export function getCoverageStatus(
  coverage: Coverage | undefined,
  options: StatusOptions
): ProtectionStatus {
  return coverage
    ? getProtection(coverage.expiryDate, options).status
    : 'noRecord'
}

/** The type due next always has the worst status of the logged types. */
export function getPetStatus(
  treatments: Treatment[],
  options: StatusOptions
): ProtectionStatus {
  return getCoverageStatus(findNextDue(treatments), options)
}

/** Returns whether every pet is Protected for all three cover types. */
export function areAllProtected(
  histories: PetHistory[],
  options: StatusOptions
): boolean {
  return histories.every(
    ({ treatments }) =>
      listCoverages(treatments).length === COVER_TYPES.length &&
      getPetStatus(treatments, options) === 'protected'
  )
}

/** Sorts after every real expiry date. */
const NO_DUE_DATE = '9999-12-31'

/** Returns the pets soonest due first, and those without a record last. */
export const sortBySoonestDue = memoizeByIdentity(
  (histories: PetHistory[]): PetHistory[] =>
    histories
      .map((history) => ({
        history,
        dueDate: findNextDue(history.treatments)?.expiryDate ?? NO_DUE_DATE
      }))
      .sort(
        (left, right) =>
          compareStrings(left.dueDate, right.dueDate) ||
          compareOldestFirst(left.history, right.history)
      )
      .map(({ history }) => history)
)

export function compareOldestFirst(
  left: PetHistory,
  right: PetHistory
): number {
  return (
    left.pet.createdAt - right.pet.createdAt ||
    compareStrings(left.pet.id, right.pet.id)
  )
}
