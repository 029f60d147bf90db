import type {
  PhotoResult,
  Photos,
  PhotoSource
} from '../../src/services/photos/photos'

/** The first three bytes of a JPEG. */
export const FAKE_PHOTO_BASE64 = '/9j/'

/** Every pick succeeds at once, unless the camera is denied. */
export class FakePhotos implements Photos {
  isCameraDenied = false
  directoryUri = 'file:///documents/photos'
  readonly attachmentIds = new Set<string>()
  private pickCount = 0

  async pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    if (source === 'camera' && this.isCameraDenied) return { status: 'denied' }
    this.pickCount += 1
    const attachmentId = `photo-${this.pickCount}`
    this.attachmentIds.add(attachmentId)
    return { status: 'picked', attachmentId }
  }

  getPhotoUri(attachmentId: string): string | undefined {
    return this.attachmentIds.has(attachmentId)
      ? `${this.directoryUri}/${attachmentId}.jpg`
      : undefined
  }

  async readPhoto(attachmentId: string): Promise<string | undefined> {
    return this.attachmentIds.has(attachmentId) ? FAKE_PHOTO_BASE64 : undefined
  }

  async writePhoto(attachmentId: string): Promise<void> {
    this.attachmentIds.add(attachmentId)
  }

  async deletePhoto(attachmentId: string): Promise<void> {
    this.attachmentIds.delete(attachmentId)
  }
}
