import { shallow } from 'zustand/vanilla/shallow'
import type { LocalDateTime } from '../domain/calendar_date'
import { hasAnyTreatment } from '../domain/pet_document'
import type { CoverType } from '../domain/product'
import { listCoverages } from '../domain/protection'
import {
  advanceReminders,
  getNotificationId,
  markFiredBeforeTravel,
  planReminders,
  type PlannedReminder,
  type Reminder
} from '../domain/reminder'
import type {
  NotificationPermission,
  NotificationRequest
} from '../services/notifier/notifier'
import type { Unsubscribe } from '../services/subscription'
import { findHistory, type AppState } from '../store/app_state'
import type { AppStore } from '../store/app_store'
import { saveReminders } from '../store/reminder_actions'
import { createNotificationRequest, shouldPlaySound } from './reminder_requests'
import { startStoreEffect } from './store_effect'

async function resolvePermission(
  store: AppStore
): Promise<NotificationPermission> {
  const { notifier } = store.services
  const { settings, histories } = store.getState()
  const permission = await notifier.getPermission()
  const shouldRequest =
    permission === 'undetermined' &&
    settings.remindersOn &&
    hasAnyTreatment(histories)
  return shouldRequest ? notifier.requestPermission() : permission
}

/** Returns whether the notification still states its pet's due date. */
function isCurrent(state: AppState, request: NotificationRequest): boolean {
  const history = findHistory(state, request.petId)
  return (
    history !== undefined &&
    listCoverages(history.treatments).some(
      ({ coverType, expiryDate }) =>
        getNotificationId(request.petId, coverType) === request.id &&
        expiryDate === request.dueDate
    )
  )
}

async function dismissOutdatedNotifications(store: AppStore): Promise<void> {
  const { notifier } = store.services
  for (const request of await notifier.listDeliveredNotifications()) {
    if (!isCurrent(store.getState(), request)) {
      await notifier.dismissNotification(request.id)
    }
  }
}

function listFiredReminders(reminders: Reminder[]): Reminder[] {
  return reminders.filter(({ state }) => state === 'fired')
}

async function cancelReminders(store: AppStore): Promise<void> {
  const { clock, notifier } = store.services
  const { now } = clock.getLocalTime()
  await notifier.cancelAllNotifications()
  const reminders = advanceReminders(store.getState().reminders, now)
  await saveReminders(store, listFiredReminders(reminders))
}

/** Resolves with whether every cancellation succeeded. */
async function cancelStaleRequests(
  store: AppStore,
  pendingRequests: NotificationRequest[],
  plan: PlannedReminder[],
  now: LocalDateTime
): Promise<boolean> {
  const plannedIds = new Set(
    plan.map(({ pet, coverage }) =>
      getNotificationId(pet.id, coverage.coverType)
    )
  )
  // A current notification whose time has come is about to be delivered.
  const staleRequests = pendingRequests.filter(
    (request) =>
      !isCurrent(store.getState(), request) ||
      (!plannedIds.has(request.id) && request.fireAt > now)
  )
  const results = await Promise.allSettled(
    staleRequests.map(({ id }) =>
      store.services.notifier.cancelNotification(id)
    )
  )
  return results.every(({ status }) => status === 'fulfilled')
}

interface ScheduleResult {
  /** The notification that is pending afterwards, if there is one. */
  request: NotificationRequest | undefined
  hasFailed: boolean
}

async function scheduleRequest(
  store: AppStore,
  request: NotificationRequest,
  pendingRequest: NotificationRequest | undefined
): Promise<ScheduleResult> {
  if (shallow(pendingRequest, request)) return { request, hasFailed: false }
  try {
    const result = await store.services.notifier.scheduleNotification(request)
    return {
      request: result === 'scheduled' ? request : undefined,
      hasFailed: false
    }
  } catch {
    // A notification that failed to be replaced still fires.
    const isStillPending = pendingRequest?.dueDate === request.dueDate
    return {
      request: isStillPending ? pendingRequest : undefined,
      hasFailed: true
    }
  }
}

function toReminder(
  { petId, dueDate, fireAt, timeZone }: NotificationRequest,
  coverType: CoverType
): Reminder {
  return {
    petId,
    coverType,
    expiryDate: dueDate,
    fireAt,
    timeZone,
    state: 'scheduled'
  }
}

/** Makes the pending list equal the plan. One failure does not stop the rest. */
async function scheduleReminders(store: AppStore): Promise<void> {
  const { clock, notifier } = store.services
  const pendingRequests = await notifier.listPendingNotifications()
  const pendingById = new Map(
    pendingRequests.map((request) => [request.id, request])
  )
  const state = store.getState()
  const { leadDays, language } = state.settings
  const { now, timeZone } = clock.getLocalTime()
  const reminders = markFiredBeforeTravel(
    advanceReminders(state.reminders, now),
    [...pendingById.keys()],
    { now, timeZone }
  )
  const plan = planReminders(state.histories, reminders, { now, leadDays })

  const areCancelled = await cancelStaleRequests(
    store,
    pendingRequests,
    plan,
    now
  )
  const results = await Promise.all(
    plan.map(async (planned, index) => {
      const hasSound = shouldPlaySound(plan, index)
      const request = createNotificationRequest(planned, {
        language,
        timeZone,
        hasSound
      })
      const result = await scheduleRequest(
        store,
        request,
        pendingById.get(request.id)
      )
      return { ...result, coverType: planned.coverage.coverType }
    })
  )
  await saveReminders(store, [
    ...listFiredReminders(reminders),
    ...results.flatMap(({ request, coverType }) =>
      request ? toReminder(request, coverType) : []
    )
  ])
  if (!areCancelled || results.some(({ hasFailed }) => hasFailed)) {
    throw new Error('The notifier rejected a request to schedule or cancel')
  }
}

/** Idempotent. A failure shows as a banner with Retry. */
async function reconcileReminders(store: AppStore): Promise<void> {
  try {
    const notificationPermission = await resolvePermission(store)
    store.setState({ notificationPermission })
    const isEnabled =
      notificationPermission === 'granted' &&
      store.getState().settings.remindersOn
    await (isEnabled ? scheduleReminders(store) : cancelReminders(store))
    await dismissOutdatedNotifications(store)
    store.setState({ hasReminderFailure: false })
  } catch {
    store.setState({ hasReminderFailure: true })
  }
}

export function startReminderScheduler(store: AppStore): Unsubscribe {
  return startStoreEffect(
    store,
    (state) => [
      state.histories,
      state.settings,
      state.today,
      state.timeZone,
      state.refreshCount
    ],
    () => reconcileReminders(store)
  )
}
