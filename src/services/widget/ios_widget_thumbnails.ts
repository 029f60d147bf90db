import { Directory, File } from 'expo-file-system'
import { createResizedJpeg, getPhotoFile } from '../photos/ios_photo_files'

/** The extension has about 30 MB for the images of all entries. */
const THUMBNAIL_WIDTH = 200

/**
 * Returns the URI of the photo's thumbnail in `directory`, and creates it if
 * needed. Returns undefined if the photo is missing or cannot be resized.
 */
export async function prepareThumbnail(
  directory: Directory,
  attachmentId: string
): Promise<string | undefined> {
  try {
    // Photos are immutable, so an existing thumbnail is current.
    const thumbnail = new File(directory, `${attachmentId}.jpg`)
    if (thumbnail.exists) return thumbnail.uri
    const photo = getPhotoFile(attachmentId)
    if (!photo.exists) return undefined
    const jpeg = await createResizedJpeg(photo.uri, { width: THUMBNAIL_WIDTH })
    await jpeg.move(thumbnail)
    return thumbnail.uri
  } catch {
    // The widget shows the species symbol, and the next update tries again.
    return undefined
  }
}

export function removeOtherThumbnails(
  directory: Directory,
  attachmentId: string | undefined
): void {
  for (const file of directory.list()) {
    if (file.name !== `${attachmentId}.jpg`) file.delete()
  }
}
