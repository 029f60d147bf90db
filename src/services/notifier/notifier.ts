import type { CalendarDate, LocalDateTime } from '../../domain/calendar_date'
import type { Unsubscribe } from '../subscription'

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface NotificationRequest {
  /** Scheduling an id again replaces its pending notification. */
  id: string
  petId: string
  dueDate: CalendarDate
  fireAt: LocalDateTime
  /** The zone at scheduling time. A different one requires rescheduling. */
  timeZone: string
  title: string
  body: string
  hasSound: boolean
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  scheduleNotification(
    request: NotificationRequest
  ): Promise<'scheduled' | 'denied'>
  cancelNotification(id: string): Promise<void>
  cancelAllNotifications(): Promise<void>
  listPendingNotifications(): Promise<NotificationRequest[]>
  /** Lists what Notification Center still shows, which is not a history. */
  listDeliveredNotifications(): Promise<NotificationRequest[]>
  dismissNotification(id: string): Promise<void>
  /** Also reports, once, the tap that launched the app. */
  onNotificationTap(listener: (petId: string) => void): Unsubscribe
}
