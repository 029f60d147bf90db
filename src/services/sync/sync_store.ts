import type { DataRecord } from '../../domain/data_record'
import type { Unsubscribe } from '../subscription'
import type { SyncStatus } from './sync_status'

/** Selects every record. A cursor is valid only in the process that received it. */
export const INITIAL_CURSOR = 0

export interface PullResult {
  /** The newest version of each record, in no particular order. */
  records: DataRecord[]
  cursor: number
}

/** Resolves with a JPEG in Base64, or with undefined if the device lacks it. */
export type PhotoReader = () => Promise<string | undefined>

/** No method rejects because of the cloud: `getStatus` reports the failure. */
export interface SyncStore {
  /**
   * Queues `record` in constant time, unless an equal or newer version is known.
   * The queue is in memory, so each launch pushes the stored records again.
   */
  pushRecord(record: DataRecord): void
  /** Queues a photo. `readPhoto` runs only if a pet uses it and the cloud lacks it. */
  pushPhoto(attachmentId: string, readPhoto: PhotoReader): void
  /** Uploads the queue without the usual delay. */
  flushQueue(): Promise<void>
  /**
   * `cursor` counts arrivals on this device. Filtering by `updatedAt` would
   * miss a record that was written offline and uploaded later.
   */
  pullRecordsSince(cursor: number): Promise<PullResult>
  /** Resolves with a JPEG in Base64, or with undefined until it has arrived. */
  pullPhoto(attachmentId: string): Promise<string | undefined>
  /** Fires when a pull may have a new result. */
  onRemoteChange(listener: () => void): Unsubscribe
  getStatus(): SyncStatus
  /** Counts the cloud files and records that are malformed, newer or oversized. */
  getSkippedCount(): number
  /** Fires when `getStatus` or `getSkippedCount` may have a new result. */
  onStatusChange(listener: () => void): Unsubscribe
  /**
   * Until this call, `accountChanged` blocks both uploads and pulls. Rejects if
   * the choice cannot be stored.
   */
  acceptAccountChange(): Promise<void>
}
