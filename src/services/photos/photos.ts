export type PhotoSource = 'camera' | 'library'

export type PhotoResult =
  | { status: 'picked'; attachmentId: string }
  | { status: 'cancelled' | 'denied' }

export interface Photos {
  /** Lets the owner pick a photo, and stores it as an immutable JPEG. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>
  /**
   * Returns undefined if the file is missing. The URI is never stored, because
   * iOS moves the app's directory on update.
   */
  getPhotoUri(attachmentId: string): string | undefined
  deletePhoto(attachmentId: string): Promise<void>
}
