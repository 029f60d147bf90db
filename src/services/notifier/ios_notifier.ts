import * as Notifications from 'expo-notifications'
import {
  countSecondsBetween,
  type LocalDateTime
} from '../../domain/calendar_date'
import type { Clock } from '../clock/clock'
import type { NotificationRequest, Notifier } from './notifier'

const MAX_INTERVAL_TRIGGER_SECONDS = 60

type NotificationData = Omit<NotificationRequest, 'id' | 'title' | 'body'>

/**
 * A calendar trigger without a time zone is the only kind that can follow the
 * device's zone; a date trigger is a fixed interval. A calendar time that has
 * just passed never fires, so an imminent time uses an interval.
 */
function createTrigger(
  fireAt: LocalDateTime,
  now: LocalDateTime
): Notifications.NotificationTriggerInput {
  const { CALENDAR, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes
  const seconds = countSecondsBetween(now, fireAt)
  if (seconds <= MAX_INTERVAL_TRIGGER_SECONDS) {
    return { type: TIME_INTERVAL, seconds: Math.max(1, seconds) }
  }
  const [year, month, day, hour, minute] = fireAt.split(/\D/).map(Number)
  return { type: CALENDAR, year, month, day, hour, minute }
}

// A trigger does not read back as it was given, so `data` carries the request.
function readRequest({
  identifier,
  content
}: Notifications.NotificationRequest): NotificationRequest {
  return {
    ...(content.data as NotificationData),
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? ''
  }
}

export function createIosNotifier(clock: Clock): Notifier {
  // Without a handler, iOS shows nothing while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  })

  return {
    getPermission: async () =>
      (await Notifications.getPermissionsAsync()).status,

    requestPermission: async () =>
      (await Notifications.requestPermissionsAsync()).status,

    async scheduleNotification({ id, title, body, ...data }) {
      // expo-notifications schedules without checking the permission.
      const { granted } = await Notifications.getPermissionsAsync()
      if (!granted) return 'denied'
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: data.hasSound },
        trigger: createTrigger(data.fireAt, clock.getLocalTime().now)
      })
      return 'scheduled'
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    dismissNotification: Notifications.dismissNotificationAsync,

    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        readRequest
      ),

    listDeliveredNotifications: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => readRequest(request)
      ),

    onNotificationTap(listener) {
      const handleResponse = (
        response: Notifications.NotificationResponse
      ): void => {
        Notifications.clearLastNotificationResponse()
        listener(readRequest(response.notification.request).petId)
      }
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    }
  }
}
