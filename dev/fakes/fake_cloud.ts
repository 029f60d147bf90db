import type { DataRecord } from '../../src/domain/data_record'
import { Emitter } from '../../src/services/subscription'
import { RecordIndex } from '../../src/services/sync/record_index'

/** One account. Each `FakeSyncStore` that receives it is a device of that account. */
export class FakeCloud {
  readonly records = new RecordIndex()
  readonly photos = new Map<string, string>()
  readonly changes = new Emitter()

  /** Stores `records` as an upload from any device would. */
  addRecords(records: DataRecord[]): void {
    const accepted = records.filter((record) => this.records.addRecord(record))
    if (accepted.length > 0) this.changes.emit()
  }

  addPhoto(attachmentId: string, base64: string): void {
    this.photos.set(attachmentId, base64)
    this.changes.emit()
  }
}
