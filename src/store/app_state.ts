import {
  getDatePart,
  type CalendarDate,
  type LocalDateTime
} from '../domain/calendar_date'
import type { HouseholdRecord } from '../domain/data_record'
import { LOCKED_ENTITLEMENT, type Entitlement } from '../domain/entitlement'
import {
  isPetHistory,
  type PetDocument,
  type PetHistory
} from '../domain/pet_document'
import { BUILT_IN_PRODUCTS, type Product } from '../domain/product'
import type { Reminder } from '../domain/reminder'
import {
  resolveSettings,
  type Language,
  type Settings
} from '../domain/settings'
import type { LocalTime } from '../services/clock/clock'
import type { NotificationPermission } from '../services/notifier/notifier'
import type { Services } from '../services/services'
import type { SyncStatus } from '../services/sync/sync_status'

interface PetState {
  /** By pet id, including deleted pets. */
  documents: ReadonlyMap<string, PetDocument>
  /** The documents of the visible pets. */
  histories: PetHistory[]
}

interface HouseholdState {
  householdRecords: HouseholdRecord[]
  /** Built-in and custom products. */
  products: Product[]
  settings: Settings
}

interface TimeState {
  now: LocalDateTime
  today: CalendarDate
  timeZone: string
}

export interface AppState extends PetState, HouseholdState, TimeState {
  /** `damaged`: a key could not be read, or every stored pet was skipped. */
  loadStatus: 'loading' | 'ready' | 'failed' | 'damaged'
  skippedRecordCount: number
  /** Increases on foreground and on Retry. Effects run again when it does. */
  refreshCount: number
  entitlement: Entitlement
  reminders: Reminder[]
  notificationPermission: NotificationPermission
  hasReminderFailure: boolean
  hasDraftFailure: boolean
  hasWidgetFailure: boolean
  syncStatus: SyncStatus
  /** Cloud files and records that are malformed, of a newer format, or oversized. */
  skippedCloudItemCount: number
  /** Increases when sync delivers a photo file. */
  photoRevision: number
}

export function derivePetState(
  documents: ReadonlyMap<string, PetDocument>
): PetState {
  return { documents, histories: [...documents.values()].filter(isPetHistory) }
}

export function deriveHouseholdState(
  householdRecords: HouseholdRecord[],
  deviceLanguage: Language
): HouseholdState {
  const customProducts = householdRecords.filter(
    (record) => record.kind === 'product' && !record.deleted
  )
  const settingsRecord = householdRecords.find(
    (record) => record.kind === 'settings'
  )
  return {
    householdRecords,
    products: [...BUILT_IN_PRODUCTS, ...customProducts],
    settings: resolveSettings(settingsRecord, deviceLanguage)
  }
}

export function deriveTimeState({ now, timeZone }: LocalTime): TimeState {
  return { now, today: getDatePart(now), timeZone }
}

export function createInitialState({ clock, device }: Services): AppState {
  return {
    ...derivePetState(new Map()),
    ...deriveHouseholdState([], device.language),
    ...deriveTimeState(clock.getLocalTime()),
    loadStatus: 'loading',
    skippedRecordCount: 0,
    refreshCount: 0,
    entitlement: LOCKED_ENTITLEMENT,
    reminders: [],
    notificationPermission: 'undetermined',
    hasReminderFailure: false,
    hasDraftFailure: false,
    hasWidgetFailure: false,
    syncStatus: 'pending',
    skippedCloudItemCount: 0,
    photoRevision: 0
  }
}

/** Returns the `photoAttachmentId` of each visible pet. */
export function listPhotoIds({ histories }: AppState): string[] {
  return histories.flatMap(({ pet }) => pet.photoAttachmentId ?? [])
}

export function findHistory(
  state: AppState,
  petId: string | undefined
): PetHistory | undefined {
  const document = petId === undefined ? undefined : state.documents.get(petId)
  return isPetHistory(document) ? document : undefined
}
