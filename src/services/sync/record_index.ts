import type { DataRecord } from '../../domain/data_record'
import { getRecordKey, isNewerVersion } from '../../domain/record_version'
import type { PullResult } from './sync_store'

/** Holds the newest version of each record, and the order of their arrival. */
export class RecordIndex {
  private readonly recordsByKey = new Map<string, DataRecord>()
  private readonly arrivedKeys: string[] = []

  /** Increases with each accepted version. */
  get cursor(): number {
    return this.arrivedKeys.length
  }

  /** Returns false, and changes nothing, if an equal or newer version is held. */
  addRecord(record: DataRecord): boolean {
    const key = getRecordKey(record)
    if (!isNewerVersion(record, this.recordsByKey.get(key))) return false
    this.recordsByKey.set(key, record)
    this.arrivedKeys.push(key)
    return true
  }

  listRecords(): DataRecord[] {
    return [...this.recordsByKey.values()]
  }

  listRecordsSince(cursor: number): PullResult {
    const keys = [...new Set(this.arrivedKeys.slice(cursor))]
    return {
      records: keys.flatMap((key) => this.recordsByKey.get(key) ?? []),
      cursor: this.cursor
    }
  }
}
