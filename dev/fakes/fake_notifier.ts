import type { Clock } from '../../src/services/clock/clock'
import type {
  NotificationPermission,
  NotificationRequest,
  Notifier
} from '../../src/services/notifier/notifier'
import { Emitter, type Unsubscribe } from '../../src/services/subscription'

const IOS_PENDING_LIMIT = 64

/** Keeps the limits of iOS: 64 pending requests, and a past time never fires. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted'
  permissionAnswer: NotificationPermission = 'granted'
  /** Set before launch to simulate a cold start from a notification. */
  launchPetId: string | undefined
  private readonly pending = new Map<string, NotificationRequest>()
  private readonly delivered = new Map<string, NotificationRequest>()
  private readonly deliveryLog: NotificationRequest[] = []
  private readonly taps = new Emitter<string>()

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined')
      this.permission = this.permissionAnswer
    return this.permission
  }

  async scheduleNotification(
    request: NotificationRequest
  ): Promise<'scheduled' | 'denied'> {
    if (this.permission !== 'granted') return 'denied'
    const now = this.deliverDueNotifications()
    this.pending.delete(request.id)
    if (request.fireAt > now && this.pending.size < IOS_PENDING_LIMIT) {
      this.pending.set(request.id, request)
    }
    return 'scheduled'
  }

  async cancelNotification(id: string): Promise<void> {
    this.deliverDueNotifications()
    this.pending.delete(id)
  }

  async cancelAllNotifications(): Promise<void> {
    this.deliverDueNotifications()
    this.pending.clear()
  }

  async listPendingNotifications(): Promise<NotificationRequest[]> {
    this.deliverDueNotifications()
    return [...this.pending.values()]
  }

  async listDeliveredNotifications(): Promise<NotificationRequest[]> {
    this.deliverDueNotifications()
    return [...this.delivered.values()]
  }

  async dismissNotification(id: string): Promise<void> {
    this.delivered.delete(id)
  }

  onNotificationTap(listener: (petId: string) => void): Unsubscribe {
    if (this.launchPetId) listener(this.launchPetId)
    this.launchPetId = undefined
    return this.taps.subscribe(listener)
  }

  tapNotification(petId: string): void {
    this.taps.emit(petId)
  }

  /** Lists every delivery, including dismissed ones. iOS has no such list. */
  listDeliveries(): NotificationRequest[] {
    this.deliverDueNotifications()
    return this.deliveryLog
  }

  private deliverDueNotifications(): string {
    const { now } = this.clock.getLocalTime()
    for (const request of this.pending.values()) {
      if (request.fireAt > now) continue
      this.pending.delete(request.id)
      this.delivered.set(request.id, request)
      this.deliveryLog.push(request)
    }
    return now
  }
}
