import type { CloudFileMetadata } from '../../../modules/icloud-documents/icloud_documents_module'
import type { AccountFiles } from './account_files'
import { CloudPhotoFiles } from './cloud_photo_files'
import { CloudRecordFiles } from './cloud_record_files'
import type { RecordIndex } from './record_index'
import type { SyncStatus } from './sync_status'
import type { PhotoReader } from './sync_store'

/** NSUbiquitousFileNotUploadedDueToQuotaError */
export const QUOTA_ERROR_CODE = 4354
/** NSUbiquitousFileUbiquityServerNotAvailable, which iOS retries. */
export const SERVER_UNAVAILABLE_ERROR_CODE = 4355

/** What this device holds for any account. It outlives a container. */
export interface LocalItems {
  index: RecordIndex
  photoReaders: Map<string, PhotoReader>
}

/** The files of one account, from sign-in to sign-out. Calls must not overlap. */
export class ICloudContainer {
  private readonly index: RecordIndex
  private readonly recordFiles: CloudRecordFiles
  private readonly photoFiles: CloudPhotoFiles
  /** Undefined before the first listing, which is not an empty account. */
  private listing: CloudFileMetadata[] | undefined
  private isOnline = false
  private hasWriteSinceListing = false

  constructor(
    private readonly documents: AccountFiles,
    { index, photoReaders }: LocalItems,
    installationId: string
  ) {
    this.index = index
    this.recordFiles = new CloudRecordFiles(documents, index, installationId)
    this.photoFiles = new CloudPhotoFiles(documents, photoReaders)
  }

  async readChanges(): Promise<void> {
    this.isOnline = await this.documents.isOnline()
    this.listing = (await this.documents.listFiles()) ?? undefined
    this.hasWriteSinceListing = false
    if (!this.listing) return
    this.photoFiles.setListing(this.listing)
    await this.recordFiles.readChangedFiles(this.listing)
  }

  readPhoto(attachmentId: string): Promise<string | undefined> {
    return this.photoFiles.readPhoto(attachmentId)
  }

  /** Returns false while this installation's file is unread: a write must wait. */
  hasWritableChanges(): boolean {
    return (
      this.listing !== undefined &&
      this.recordFiles.listOwnRecords() !== undefined &&
      (this.recordFiles.hasUnwrittenRecords() ||
        this.photoFiles.listUnwrittenIds(this.index.listRecords()).length > 0)
    )
  }

  /**
   * The record file names every photo that this installation has written, so
   * in this order a termination between two steps leaves no unused photo.
   */
  async writeChanges(): Promise<void> {
    if (!this.hasWritableChanges()) return
    const { recordFiles, photoFiles } = this
    await photoFiles.deleteReplacedPhotos(
      recordFiles.listOwnRecords() ?? [],
      this.index.listRecords()
    )
    this.hasWriteSinceListing = recordFiles.hasUnwrittenRecords()
    await recordFiles.writeOwnFile()
    await photoFiles.writePhotos(recordFiles.listOwnRecords() ?? [])
  }

  getSkippedCount(): number {
    return (
      this.recordFiles.getSkippedCount() + this.photoFiles.getSkippedCount()
    )
  }

  hasReadFailure(): boolean {
    return this.recordFiles.hasFileWithStatus('failed')
  }

  getStatus(): SyncStatus {
    const { listing } = this
    if (!listing) return 'pending'
    const errorCodes = listing.flatMap((file) => file.uploadErrorCode ?? [])
    if (errorCodes.includes(QUOTA_ERROR_CODE)) return 'storageFull'
    if (!this.isOnline) return 'pending'
    if (
      this.hasReadFailure() ||
      errorCodes.some((code) => code !== SERVER_UNAVAILABLE_ERROR_CODE)
    ) {
      return 'failed'
    }
    const isTransferring =
      this.hasWriteSinceListing ||
      this.recordFiles.hasFileWithStatus('downloading') ||
      this.recordFiles.hasUnlistedWrite(listing) ||
      this.photoFiles.hasUnlistedWrite() ||
      listing.some((file) => file.isDownloaded && !file.isUploaded)
    return isTransferring || this.hasWritableChanges() ? 'pending' : 'synced'
  }
}
