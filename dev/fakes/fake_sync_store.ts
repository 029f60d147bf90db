import type { DataRecord } from '../../src/domain/data_record'
import { Emitter } from '../../src/services/subscription'
import { RecordIndex } from '../../src/services/sync/record_index'
import type { SyncStatus } from '../../src/services/sync/sync_status'
import {
  INITIAL_CURSOR,
  type PhotoReader,
  type PullResult,
  type SyncStore
} from '../../src/services/sync/sync_store'
import { FakeCloud } from './fake_cloud'

/** Uploads at once, unless another status is scripted. */
export class FakeSyncStore implements SyncStore {
  pullDelayMilliseconds = 0
  private status: SyncStatus = 'synced'
  private skippedCount = 0
  private readonly records = new RecordIndex()
  private readonly queuedPhotos = new Map<string, PhotoReader>()
  private uploadCursor = INITIAL_CURSOR
  private downloadCursor = INITIAL_CURSOR
  private isUploadScheduled = false
  private readonly remoteChanges = new Emitter()
  private readonly statusChanges = new Emitter()
  readonly onRemoteChange = this.remoteChanges.subscribe
  readonly onStatusChange = this.statusChanges.subscribe

  constructor(readonly cloud = new FakeCloud()) {
    cloud.changes.subscribe(() => {
      if (this.canDownload()) this.remoteChanges.emit()
    })
  }

  /**
   * `pending` simulates an offline device, and `failed` a refusal.
   * `storageFull` blocks uploads only. `synced` reconnects.
   */
  setStatus(status: SyncStatus): void {
    this.status = status
    this.statusChanges.emit()
    this.remoteChanges.emit()
    this.scheduleUpload()
  }

  setSkippedCount(skippedCount: number): void {
    this.skippedCount = skippedCount
    this.statusChanges.emit()
  }

  pushRecord(record: DataRecord): void {
    if (this.records.addRecord(record)) this.scheduleUpload()
  }

  pushPhoto(attachmentId: string, readPhoto: PhotoReader): void {
    this.queuedPhotos.set(attachmentId, readPhoto)
    this.scheduleUpload()
  }

  async flushQueue(): Promise<void> {
    this.isUploadScheduled = false
    if (this.status !== 'synced') return
    const { records, cursor } = this.records.listRecordsSince(this.uploadCursor)
    this.uploadCursor = cursor
    this.cloud.addRecords(records)
    for (const [attachmentId, readPhoto] of this.queuedPhotos) {
      this.queuedPhotos.delete(attachmentId)
      if (this.cloud.photos.has(attachmentId)) continue
      const base64 = await readPhoto()
      if (base64) this.cloud.addPhoto(attachmentId, base64)
    }
  }

  async pullRecordsSince(cursor: number): Promise<PullResult> {
    if (this.canDownload()) {
      const download = this.cloud.records.listRecordsSince(this.downloadCursor)
      if (this.pullDelayMilliseconds > 0) {
        await new Promise((resolve) =>
          setTimeout(resolve, this.pullDelayMilliseconds)
        )
      }
      this.downloadCursor = download.cursor
      download.records.forEach((record) => this.records.addRecord(record))
    }
    return this.records.listRecordsSince(cursor)
  }

  async pullPhoto(attachmentId: string): Promise<string | undefined> {
    return this.canDownload() ? this.cloud.photos.get(attachmentId) : undefined
  }

  getStatus(): SyncStatus {
    return this.status
  }

  getSkippedCount(): number {
    return this.skippedCount
  }

  async acceptAccountChange(): Promise<void> {
    if (this.status === 'accountChanged') this.setStatus('synced')
  }

  private canDownload(): boolean {
    return this.status === 'synced' || this.status === 'storageFull'
  }

  private scheduleUpload(): void {
    if (this.isUploadScheduled) return
    this.isUploadScheduled = true
    void Promise.resolve().then(() => this.flushQueue())
  }
}
