import type {
  CalendarTriggerInput,
  NotificationContentInput,
  TimeIntervalTriggerInput
} from 'expo-notifications'

// Simulates expo-notifications on a device in UTC, from the package's source.

interface Request {
  identifier: string
  content: NotificationContentInput
  trigger: CalendarTriggerInput | TimeIntervalTriggerInput
}

const pending = new Map<string, { request: Request; timestamp: number }>()
const presented = new Map<string, { request: Request }>()
let status = 'undetermined'

export function resetSimulation(permission: string) {
  pending.clear()
  presented.clear()
  status = permission
}

function getFireTimestamp({ trigger }: Request) {
  if (trigger.type === 'timeInterval')
    return Date.now() + trigger.seconds * 1000
  const { year = 0, month = 1, day, hour, minute } = trigger
  return Date.UTC(year, month - 1, day, hour, minute)
}

function deliverDueRequests() {
  for (const [identifier, entry] of pending) {
    if (entry.timestamp > Date.now()) continue
    pending.delete(identifier)
    presented.set(identifier, entry)
  }
}

export const SchedulableTriggerInputTypes = {
  CALENDAR: 'calendar',
  TIME_INTERVAL: 'timeInterval'
}
export const setNotificationHandler = jest.fn()
export const getLastNotificationResponse = jest.fn()
export const clearLastNotificationResponse = jest.fn()
export const addNotificationResponseReceivedListener = jest.fn()

export const scheduleNotificationAsync = jest.fn(async (request: Request) => {
  const timestamp = getFireTimestamp(request)
  pending.delete(request.identifier)
  if (timestamp > Date.now() && pending.size < 64) {
    pending.set(request.identifier, { request, timestamp })
  }
  return request.identifier
})

export async function getPermissionsAsync() {
  return { status, granted: status === 'granted' }
}

export async function requestPermissionsAsync() {
  if (status === 'undetermined') status = 'granted'
  return getPermissionsAsync()
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  pending.delete(identifier)
}

export async function cancelAllScheduledNotificationsAsync() {
  pending.clear()
}

export async function dismissNotificationAsync(identifier: string) {
  presented.delete(identifier)
}

export async function getAllScheduledNotificationsAsync() {
  deliverDueRequests()
  return [...pending.values()].map(({ request }) => request)
}

export async function getPresentedNotificationsAsync() {
  deliverDueRequests()
  return [...presented.values()]
}
