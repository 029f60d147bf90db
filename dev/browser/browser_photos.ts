import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { v4 as createUuid } from 'uuid'
import type { Photos } from '../../src/services/photos/photos'

const DATA_URI_PREFIX = 'data:image/jpeg;base64,'

function getPhotoKey(attachmentId: string): string {
  return `dev:photo:${attachmentId}`
}

/** Both sources open a file dialog. Photos are data URIs in localStorage. */
export const browserPhotos: Photos = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync()).assets?.[0]
    if (!asset) return { status: 'cancelled' }
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ width: 512 })
      .renderAsync()
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      base64: true
    })
    const attachmentId = createUuid()
    localStorage.setItem(getPhotoKey(attachmentId), DATA_URI_PREFIX + base64)
    return { status: 'picked', attachmentId }
  },
  getPhotoUri: (attachmentId) =>
    localStorage.getItem(getPhotoKey(attachmentId)) ?? undefined,
  readPhoto: async (attachmentId) =>
    localStorage
      .getItem(getPhotoKey(attachmentId))
      ?.slice(DATA_URI_PREFIX.length),
  writePhoto: async (attachmentId, base64) =>
    localStorage.setItem(getPhotoKey(attachmentId), DATA_URI_PREFIX + base64),
  deletePhoto: async (attachmentId) =>
    localStorage.removeItem(getPhotoKey(attachmentId))
}
