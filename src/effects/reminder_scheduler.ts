import { shallow } from 'zustand/vanilla/shallow'
import { listCoverages } from '../domain/protection'
import {
  advanceReminders,
  getNotificationId,
  markFiredBeforeTravel,
  planReminders,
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
    histories.some(({ treatments }) => treatments.length > 0)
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

function listFired(reminders: Reminder[]): Reminder[] {
  return reminders.filter(({ state }) => state === 'fired')
}

function findScheduled(
  reminders: Reminder[],
  notificationId: string
): Reminder | undefined {
  return reminders.find(
    ({ petId, coverType, state }) =>
      state === 'scheduled' &&
      getNotificationId(petId, coverType) === notificationId
  )
}

async function cancelReminders(store: AppStore): Promise<void> {
  const { clock, notifier } = store.services
  const { now } = clock.getLocalTime()
  await notifier.cancelAllNotifications()
  const reminders = advanceReminders(store.getState().reminders, now)
  await saveReminders(store, listFired(reminders))
}

/** Makes the pending list equal the plan. One failure does not stop the rest. */
async function scheduleReminders(store: AppStore): Promise<void> {
  const { clock, notifier } = store.services
  const pendingRequests = await notifier.listPendingNotifications()
  const state = store.getState()
  const { leadDays, language } = state.settings
  const { now, timeZone } = clock.getLocalTime()
  const reminders = markFiredBeforeTravel(
    advanceReminders(state.reminders, now),
    pendingRequests.map(({ id }) => id),
    { now, timeZone }
  )
  const plan = planReminders(state.histories, reminders, { now, leadDays })
  const plannedIds = plan.map(({ pet, coverage }) =>
    getNotificationId(pet.id, coverage.coverType)
  )

  // A current notification whose time has come is about to be delivered.
  const cancellations = pendingRequests
    .filter(
      (request) =>
        !isCurrent(state, request) ||
        (!plannedIds.includes(request.id) && request.fireAt > now)
    )
    .map((request) => notifier.cancelNotification(request.id))
  const cancelResults = await Promise.allSettled(cancellations)

  const pendingById = new Map(
    pendingRequests.map((request) => [request.id, request])
  )
  const scheduleResults = await Promise.allSettled(
    plan.map(async (planned, index): Promise<Reminder[]> => {
      const hasSound = shouldPlaySound(plan, index)
      const request = createNotificationRequest(planned, {
        language,
        timeZone,
        hasSound
      })
      if (!shallow(pendingById.get(request.id), request)) {
        const result = await notifier.scheduleNotification(request)
        if (result === 'denied') return []
      }
      const { pet, coverage, fireAt } = planned
      const { coverType, expiryDate } = coverage
      return [
        {
          petId: pet.id,
          coverType,
          expiryDate,
          fireAt,
          timeZone,
          state: 'scheduled'
        }
      ]
    })
  )

  const scheduled = scheduleResults.flatMap((result) =>
    result.status === 'fulfilled' ? result.value : []
  )
  // A notification that failed to be replaced still fires, so its record stays.
  const unreplaced = plannedIds
    .filter((_id, index) => scheduleResults[index]?.status === 'rejected')
    .flatMap((id) => pendingById.get(id) ?? [])
    .filter((request) => isCurrent(state, request))
    .flatMap((request) => findScheduled(reminders, request.id) ?? [])
  await saveReminders(store, [
    ...listFired(reminders),
    ...scheduled,
    ...unreplaced
  ])
  const rejection = [...cancelResults, ...scheduleResults].find(
    (result) => result.status === 'rejected'
  )
  if (rejection) throw rejection.reason
}

/** Idempotent. A failure shows as a banner with Retry. */
export async function reconcileReminders(store: AppStore): Promise<void> {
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
