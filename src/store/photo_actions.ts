import { listPhotoIds } from './app_state'
import type { AppStore } from './app_store'

/**
 * Deletes the files of `attachmentIds` that no pet uses. A file that cannot be
 * deleted is never shown again, so a failure needs no message.
 */
export async function deleteUnusedPhotos(
  store: AppStore,
  attachmentIds: string[]
): Promise<void> {
  const usedIds = listPhotoIds(store.getState())
  const unusedIds = attachmentIds.filter((id) => !usedIds.includes(id))
  await Promise.allSettled(
    unusedIds.map((id) => store.services.photos.deletePhoto(id))
  )
}
