import type { Unsubscribe } from '../services/subscription'
import { listPhotoIds } from '../store/app_state'
import type { AppStore } from '../store/app_store'

/** Removes the drafts and photos of records that were replaced or deleted. */
export function startLocalCleanup(store: AppStore): Unsubscribe {
  store.drafts.removeObsoleteDrafts()
  return store.subscribe((state, previousState) => {
    if (state.histories === previousState.histories) return
    store.drafts.removeObsoleteDrafts()
    const photoIds = listPhotoIds(state)
    const unusedIds = listPhotoIds(previousState).filter(
      (id) => !photoIds.includes(id)
    )
    // A file that cannot be deleted is never shown again, so it needs no message.
    void Promise.allSettled(
      unusedIds.map((id) => store.services.photos.deletePhoto(id))
    )
  })
}
