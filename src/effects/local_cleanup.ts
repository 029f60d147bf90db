import type { Unsubscribe } from '../services/subscription'
import { listPhotoIds } from '../store/app_state'
import type { AppStore } from '../store/app_store'
import { deleteUnusedPhotos } from '../store/photo_actions'

/** Removes the drafts and photos of records that were replaced or deleted. */
export function startLocalCleanup(store: AppStore): Unsubscribe {
  store.drafts.removeObsoleteDrafts()
  return store.subscribe((state, previousState) => {
    if (state.histories === previousState.histories) return
    store.drafts.removeObsoleteDrafts()
    void deleteUnusedPhotos(store, listPhotoIds(previousState))
  })
}
