import type { CloudFileMetadata } from '../../../modules/icloud-documents/icloud_documents_module'
import type { DataRecord } from '../../domain/data_record'
import { parseRecordFile, serializeRecordFile } from '../../domain/record_file'
import type { AccountFiles } from './account_files'
import {
  isCloudRecord,
  isWithinFileLimit,
  MAX_RECORD_FILE_BYTES
} from './cloud_limits'
import { visitInBatches } from './record_batches'
import { RecordIndex } from './record_index'
import { INITIAL_CURSOR } from './sync_store'

const RECORD_FILE_PATTERN = /^records-.+\.json$/

/** What this installation must know of its own file to write it again. */
interface OwnContents {
  /** Undefined if the file does not exist. */
  text: string | undefined
  records: DataRecord[]
  invalidRecords: unknown[]
  /** The cursor of the index when the file last held all of its records. */
  cursor: number | undefined
}

interface FileState {
  status: 'read' | 'skipped' | 'downloading' | 'failed'
  skippedCount: number
  /** Of the listing that led to the read. An equal one needs no second read. */
  revision?: string
  ownContents?: OwnContents
}

const SKIPPED_FILE: FileState = { status: 'skipped', skippedCount: 1 }

const ABSENT_CONTENTS: OwnContents = {
  text: undefined,
  records: [],
  invalidRecords: [],
  cursor: INITIAL_CURSOR
}

/** Defers validation, which `indexFile` does in batches. */
function isAnyValue(_value: unknown): _value is unknown {
  return true
}

/**
 * Reads the file of every installation into `index`, and writes `index` to this
 * installation's file. It writes only after it has read that file, so the file
 * never loses a record that local storage has lost.
 */
export class CloudRecordFiles {
  private files = new Map<string, FileState>()
  private ownName = ''

  constructor(
    private readonly documents: AccountFiles,
    private readonly index: RecordIndex,
    private readonly installationId: string
  ) {}

  /** A file that cannot be read does not stop the others. */
  async readChangedFiles(listing: CloudFileMetadata[]): Promise<void> {
    const files = new Map<string, FileState>()
    for (const metadata of listing) {
      if (!RECORD_FILE_PATTERN.test(metadata.name)) continue
      files.set(metadata.name, await this.readListedFile(metadata))
    }
    // A skipped own file stays untouched, and the next name replaces it.
    let generation = 0
    do {
      generation += 1
      this.ownName = `records-${this.installationId}-${generation}.json`
      // The listing can lag behind a write.
      if (!files.has(this.ownName)) {
        files.set(this.ownName, await this.readFile(this.ownName))
      }
    } while (files.get(this.ownName)?.status === 'skipped')
    this.files = files
  }

  hasFileWithStatus(status: FileState['status']): boolean {
    return [...this.files.values()].some((file) => file.status === status)
  }

  getSkippedCount(): number {
    return [...this.files.values()].reduce(
      (sum, { skippedCount }) => sum + skippedCount,
      0
    )
  }

  /** Returns undefined until this installation's file has been read. */
  listOwnRecords(): DataRecord[] | undefined {
    return this.getOwnContents()?.records
  }

  hasUnwrittenRecords(): boolean {
    return this.getOwnContents()?.cursor !== this.index.cursor
  }

  hasUnlistedWrite(listing: CloudFileMetadata[]): boolean {
    return (
      this.getOwnContents()?.text !== undefined &&
      !listing.some(({ name }) => name === this.ownName)
    )
  }

  async writeOwnFile(): Promise<void> {
    const previous = this.getOwnContents()
    if (!previous || !this.hasUnwrittenRecords()) return
    const { invalidRecords } = previous
    const { cursor } = this.index
    const records = this.index.listRecords()
    const text = serializeRecordFile([...records, ...invalidRecords])
    if (!isWithinFileLimit(text)) {
      throw new Error(
        `"${this.ownName}" would exceed ${MAX_RECORD_FILE_BYTES} bytes`
      )
    }
    await this.documents.writeFile(this.ownName, text, 'utf8')
    this.files.set(this.ownName, {
      status: 'read',
      skippedCount: invalidRecords.length,
      ownContents: { text, records, invalidRecords, cursor }
    })
  }

  private getOwnContents(): OwnContents | undefined {
    return this.files.get(this.ownName)?.ownContents
  }

  private async readListedFile(
    metadata: CloudFileMetadata
  ): Promise<FileState> {
    const { name, byteCount, modifiedAt, isDownloaded } = metadata
    if (byteCount > MAX_RECORD_FILE_BYTES) return SKIPPED_FILE
    if (!isDownloaded) {
      const status = await this.documents.startDownload(name).then(
        () => 'downloading' as const,
        () => 'failed' as const
      )
      return { status, skippedCount: 0 }
    }
    const revision = `${modifiedAt}/${byteCount}`
    const previous = this.files.get(name)
    if (previous?.revision === revision) return previous
    const file = await this.readFile(name)
    return file.status === 'failed' ? file : { ...file, revision }
  }

  private async readFile(name: string): Promise<FileState> {
    let text: string | null
    try {
      text = await this.documents.readFile(name, 'utf8')
    } catch {
      return { status: 'failed', skippedCount: 0 }
    }
    if (typeof text !== 'string') {
      return { status: 'read', skippedCount: 0, ownContents: ABSENT_CONTENTS }
    }
    const previous = this.files.get(name)
    if (previous?.ownContents?.text === text) return previous
    return this.indexFile(name, text)
  }

  private async indexFile(name: string, text: string): Promise<FileState> {
    const file = parseRecordFile(text, isAnyValue)
    if (file.status !== 'valid') return SKIPPED_FILE
    const records: DataRecord[] = []
    const invalidRecords: unknown[] = []
    await visitInBatches(file.records, (value) => {
      if (isCloudRecord(value)) {
        records.push(value)
        this.index.addRecord(value)
      } else {
        invalidRecords.push(value)
      }
    })
    const state: FileState = {
      status: 'read',
      skippedCount: invalidRecords.length
    }
    if (!name.includes(this.installationId)) return state

    const cursor = await this.getCursorIfComplete(records)
    return { ...state, ownContents: { text, records, invalidRecords, cursor } }
  }

  /** Returns undefined if `records` lacks a version that the index holds. */
  private async getCursorIfComplete(
    records: DataRecord[]
  ): Promise<number | undefined> {
    const ownIndex = new RecordIndex()
    await visitInBatches(records, (record) => ownIndex.addRecord(record))
    const ownCursor = ownIndex.cursor
    // Read before the batches, so that a push between two of them is unwritten.
    const { cursor } = this.index
    await visitInBatches(this.index.listRecords(), (record) =>
      ownIndex.addRecord(record)
    )
    return ownIndex.cursor === ownCursor ? cursor : undefined
  }
}
