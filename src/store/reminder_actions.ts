import type { Reminder } from '../domain/reminder'
import type { AppStore } from './app_store'
import { STORAGE_KEYS } from './record_storage'

/**
 * The state changes before the write, because iOS already holds these
 * notifications: a failed write must not make one of them fire twice.
 */
export async function saveReminders(
  store: AppStore,
  reminders: Reminder[]
): Promise<void> {
  const state = store.getState()
  const isUnchanged =
    JSON.stringify(reminders) === JSON.stringify(state.reminders)
  if (isUnchanged && !state.hasReminderFailure) return
  store.setState({ reminders })
  await store.recordStorage.writeRecords(STORAGE_KEYS.reminders, reminders)
}
