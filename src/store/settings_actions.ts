import { createUpdateTimestamp, hasChangedFields } from '../domain/record'
import {
  DEFAULT_SETTINGS_RECORD,
  MAX_LEAD_DAYS,
  MIN_LEAD_DAYS,
  type Settings
} from '../domain/settings'
import type { AppStore } from './app_store'
import { commitHouseholdRecords } from './commit_records'

async function commitSettings(
  store: AppStore,
  changes: Partial<Settings>
): Promise<void> {
  const { settings, householdRecords } = store.getState()
  if (!hasChangedFields<Partial<Settings>>(settings, changes)) return
  const stored =
    householdRecords.find((record) => record.kind === 'settings') ??
    DEFAULT_SETTINGS_RECORD
  const timestamp = store.services.clock.getTimestamp()
  await commitHouseholdRecords(store, [
    {
      ...stored,
      ...changes,
      updatedAt: createUpdateTimestamp(timestamp, stored)
    }
  ])
}

export function updateSettings(
  store: AppStore,
  changes: Partial<Settings>
): Promise<void> {
  return store.enqueue(() => commitSettings(store, changes))
}

/** Adds `step` to the stored value, so that quick taps all count. */
export function stepLeadDays(store: AppStore, step: number): Promise<void> {
  return store.enqueue(() => {
    const leadDays = store.getState().settings.leadDays + step
    return commitSettings(store, {
      leadDays: Math.min(MAX_LEAD_DAYS, Math.max(MIN_LEAD_DAYS, leadDays))
    })
  })
}
