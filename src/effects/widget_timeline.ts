import type { CalendarDate } from '../domain/calendar_date'
import {
  areAllProtected,
  findNextDue,
  getProtection,
  sortBySoonestDue
} from '../domain/protection'
import type { Language } from '../domain/settings'
import { listLocalDays, type LocalDay } from '../domain/widget_days'
import { formatDate, formatDateNear } from '../i18n/date_formats'
import { formatDaysLeft } from '../i18n/labels'
import { getTranslator } from '../i18n/translator'
import type { WidgetEntry, WidgetSnapshot } from '../services/widget/widget'
import type { AppState } from '../store/app_state'

/** Today, the next 30 days, and the day on which the last entry starts. */
const TIMELINE_DAY_COUNT = 32

type TimelineInputs = Pick<
  AppState,
  'histories' | 'entitlement' | 'settings' | 'today' | 'timeZone'
>

let cachedDays: { key: string; days: LocalDay[] } | undefined

/** Caches the days, which cost more than the rest of a timeline. */
function getTimelineDays(today: CalendarDate, timeZone: string): LocalDay[] {
  const key = `${today} ${timeZone}`
  if (cachedDays?.key !== key) {
    const days = listLocalDays(today, TIMELINE_DAY_COUNT, timeZone)
    cachedDays = { key, days }
  }
  return cachedDays.days
}

const daysLeftTexts = new Map<string, string>()

/** Caches the text, because every logged dose needs 31 plural translations. */
function getDaysLeftText(language: Language, daysLeft: number): string {
  const key = `${language} ${daysLeft}`
  const text =
    daysLeftTexts.get(key) ?? formatDaysLeft(getTranslator(language), daysLeft)
  daysLeftTexts.set(key, text)
  return text
}

/** The widget is narrow, and would break a line between a day and its month. */
function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0')
}

/**
 * Lists the entries that keep the widget current while the app is closed. The pet
 * due next is the same on every day, because only a new record can change it.
 */
export function createWidgetTimeline(inputs: TimelineInputs): WidgetEntry[] {
  const { histories, entitlement, today, timeZone } = inputs
  const { language, leadDays } = inputs.settings
  const t = getTranslator(language)
  const createSingleEntry = (snapshot: WidgetSnapshot): WidgetEntry[] =>
    listLocalDays(today, 1, timeZone).map((day) => ({
      timestamp: day.startTimestamp,
      snapshot
    }))

  if (!entitlement.unlocked) {
    return createSingleEntry({
      state: 'locked',
      title: t('widget.lockedTitle'),
      detail: t('widget.lockedDetail'),
      link: { target: 'unlock' }
    })
  }

  const [history] = sortBySoonestDue(histories)
  const nextDue = history && findNextDue(history.treatments)
  if (!nextDue) {
    return createSingleEntry({
      state: 'noRecord',
      title: t('widget.emptyTitle'),
      detail: t('widget.emptyDetail'),
      link: { target: 'pets' }
    })
  }

  const { expiryDate, treatment } = nextDue
  const { id, name, species, photoAttachmentId } = history.pet
  const pet = { id, name, species, photoAttachmentId }
  const link = { target: 'pet', petId: id } as const
  const isAllProtectedToday = areAllProtected(histories, { today, leadDays })
  const allProtectedSnapshot: WidgetSnapshot = {
    state: 'allProtected',
    title: t('widget.allProtected'),
    detail: t('due.nextPet', {
      name,
      date: preventWrapping(formatDateNear(expiryDate, today, language))
    }),
    link
  }
  const lastSnapshot: WidgetSnapshot = {
    state: 'dueDate',
    pet,
    title: t('widget.dueDate', {
      date: preventWrapping(formatDate(expiryDate, language))
    }),
    link
  }

  function createSnapshot(date: CalendarDate): WidgetSnapshot {
    const { status, daysLeft } = getProtection(expiryDate, {
      today: date,
      leadDays
    })
    // The pet due next is the first to leave Protected.
    if (isAllProtectedToday && status === 'protected') {
      return allProtectedSnapshot
    }
    const title = getDaysLeftText(language, daysLeft)
    const detail = treatment.productNameSnapshot
    return { state: status, pet, title, detail, link }
  }

  const days = getTimelineDays(today, timeZone)
  return days.map((day) => ({
    timestamp: day.startTimestamp,
    snapshot: day === days.at(-1) ? lastSnapshot : createSnapshot(day.date)
  }))
}
