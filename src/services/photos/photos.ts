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
  /** Resolves with the JPEG in Base64, or with undefined if the file is missing. */
  readPhoto(attachmentId: string): Promise<string | undefined>
  /** The file appears whole or not at all. */
  writePhoto(attachmentId: string, base64: string): Promise<void>
  deletePhoto(attachmentId: string): Promise<void>
}
