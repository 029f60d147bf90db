import { useEffect, useRef } from 'react'
import { findHistory } from '../../store/app_state'
import { useAppStore } from '../hooks/use_app_store'

/**
 * Returns a function that registers a picked photo. When the editor closes,
 * the registered photos that the stored pet does not use are deleted.
 */
export function useUnsavedPhotoCleanup(
  petId: string
): (attachmentId: string) => void {
  const store = useAppStore()
  const pickedIdsRef = useRef<string[]>([])

  useEffect(() => {
    const pickedIds = pickedIdsRef.current
    return () => {
      // Queued, so that a save in progress completes first.
      void store.enqueue(() => {
        const savedId = findHistory(store.getState(), petId)?.pet
          .photoAttachmentId
        const unusedIds = pickedIds.filter((id) => id !== savedId)
        return Promise.allSettled(
          unusedIds.map((id) => store.services.photos.deletePhoto(id))
        )
      })
    }
  }, [store, petId])

  return (attachmentId) => pickedIdsRef.current.push(attachmentId)
}
