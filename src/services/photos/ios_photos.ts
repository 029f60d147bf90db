import { File, Paths } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { v4 as createUuid } from 'uuid'
import {
  createResizedJpeg,
  getPhotoDirectory,
  getPhotoFile
} from './ios_photo_files'
import type { Photos } from './photos'

const PHOTO_WIDTH = 512

// On iOS, `allowsEditing` crops to a square.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true
}

async function moveToPhotoDirectory(
  jpeg: File,
  attachmentId: string
): Promise<void> {
  getPhotoDirectory().create({ idempotent: true })
  await jpeg.move(getPhotoFile(attachmentId))
}

export const iosPhotos: Photos = {
  async pickPhoto(source) {
    // The library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync()
      if (!granted) return { status: 'denied' }
    }
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS))
    const asset = result.assets?.[0]
    if (!asset) return { status: 'cancelled' }

    const jpeg = await createResizedJpeg(asset.uri, { width: PHOTO_WIDTH })
    const attachmentId = createUuid()
    await moveToPhotoDirectory(jpeg, attachmentId)
    return { status: 'picked', attachmentId }
  },

  getPhotoUri(attachmentId) {
    const file = getPhotoFile(attachmentId)
    return file.exists ? file.uri : undefined
  },

  async readPhoto(attachmentId) {
    const file = getPhotoFile(attachmentId)
    return file.exists ? file.base64() : undefined
  },

  // `File.write` is not atomic, so it targets the cache directory.
  async writePhoto(attachmentId, base64) {
    const jpeg = new File(Paths.cache, `${attachmentId}.jpg`)
    jpeg.write(base64, { encoding: 'base64' })
    await moveToPhotoDirectory(jpeg, attachmentId)
  },

  async deletePhoto(attachmentId) {
    const file = getPhotoFile(attachmentId)
    if (file.exists) file.delete()
  }
}
