import type { CloudFileMetadata } from '../../../modules/icloud-documents/icloud_documents_module'
import { getPhotoId, type DataRecord } from '../../domain/data_record'
import type { AccountFiles } from './account_files'
import { MAX_PHOTO_BYTES } from './cloud_limits'
import type { PhotoReader } from './sync_store'

/** The bytes FF D8 FF, which start every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/'

function getFileName(attachmentId: string): string {
  return `photo-${attachmentId}.jpg`
}

function collectPhotoIds(records: DataRecord[]): Set<string> {
  return new Set(records.map(getPhotoId).filter((id) => id !== undefined))
}

/** A photo file is written once, and deleted when no pet uses it. */
export class CloudPhotoFiles {
  private metadataByName = new Map<string, CloudFileMetadata>()
  /** Written by this process, and not in the listing yet. */
  private readonly unlistedNames = new Set<string>()
  private readonly skippedNames = new Set<string>()

  constructor(
    private readonly documents: AccountFiles,
    private readonly readers: Map<string, PhotoReader>
  ) {}

  setListing(listing: CloudFileMetadata[]): void {
    this.metadataByName = new Map(listing.map((file) => [file.name, file]))
    for (const { name } of listing) this.unlistedNames.delete(name)
    for (const name of this.skippedNames) {
      if (!this.metadataByName.has(name)) this.skippedNames.delete(name)
    }
  }

  getSkippedCount(): number {
    return this.skippedNames.size
  }

  hasUnlistedWrite(): boolean {
    return this.unlistedNames.size > 0
  }

  /** Returns the pushed photos that a pet of `records` uses and the cloud lacks. */
  listUnwrittenIds(records: DataRecord[]): string[] {
    return [...collectPhotoIds(records)].filter(
      (id) => this.readers.has(id) && !this.hasFile(getFileName(id))
    )
  }

  async writePhotos(records: DataRecord[]): Promise<void> {
    for (const id of this.listUnwrittenIds(records)) {
      const base64 = await this.readers.get(id)?.()
      if (base64) {
        await this.documents.writeFile(getFileName(id), base64, 'base64')
        this.unlistedNames.add(getFileName(id))
      } else {
        this.readers.delete(id)
      }
    }
  }

  /** Deletes the photos that `previousRecords` use and `records` do not. */
  async deleteReplacedPhotos(
    previousRecords: DataRecord[],
    records: DataRecord[]
  ): Promise<void> {
    const usedIds = collectPhotoIds(records)
    for (const id of collectPhotoIds(previousRecords)) {
      const name = getFileName(id)
      if (usedIds.has(id) || !this.hasFile(name)) continue
      await this.documents.deleteFile(name)
      this.unlistedNames.delete(name)
    }
  }

  /** Starts the download of a listed photo, and returns one that is downloaded. */
  async readPhoto(attachmentId: string): Promise<string | undefined> {
    const name = getFileName(attachmentId)
    const metadata = this.metadataByName.get(name)
    if (!metadata || this.skippedNames.has(name)) return undefined
    if (metadata.byteCount > MAX_PHOTO_BYTES) {
      this.skippedNames.add(name)
      return undefined
    }
    if (!metadata.isDownloaded) {
      await this.documents.startDownload(name)
      return undefined
    }
    const base64 = await this.documents.readFile(name, 'base64')
    if (typeof base64 !== 'string') return undefined
    if (base64.startsWith(JPEG_BASE64_PREFIX)) return base64
    this.skippedNames.add(name)
    return undefined
  }

  private hasFile(name: string): boolean {
    return this.metadataByName.has(name) || this.unlistedNames.has(name)
  }
}
