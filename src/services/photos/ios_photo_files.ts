import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.8

export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos')
}

export function getPhotoFile(attachmentId: string): File {
  return new File(getPhotoDirectory(), `${attachmentId}.jpg`)
}

/** Encodes a JPEG in the cache directory. The library can return HEIC. */
export async function createResizedJpeg(
  uri: string,
  size: { width: number }
): Promise<File> {
  const image = await ImageManipulator.manipulate(uri)
    .resize(size)
    .renderAsync()
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY
  })
  return new File(result.uri)
}
