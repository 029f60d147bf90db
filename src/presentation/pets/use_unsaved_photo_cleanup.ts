import { useEffect, useRef } from 'react'
import { deleteUnusedPhotos } from '../../store/photo_actions'
import { useAppStore } from '../hooks/use_app_store'

/**
 * Returns a function that registers a picked photo. When the editor closes,
 * the registered photos that were not saved are deleted.
 */
export function useUnsavedPhotoCleanup(): (attachmentId: string) => void {
  const store = useAppStore()
  const pickedIdsRef = useRef<string[]>([])

  useEffect(() => {
    const pickedIds = pickedIdsRef.current
    return () => {
      // Queued, so that a save in progress completes first.
      void store.enqueue(() => deleteUnusedPhotos(store, pickedIds))
    }
  }, [store])

  return (attachmentId) => pickedIdsRef.current.push(attachmentId)
}
