import type { Unsubscribe } from '../services/subscription'
import { RETRY_DELAY_MILLISECONDS } from '../services/sync/sync_delays'
import { INITIAL_CURSOR } from '../services/sync/sync_store'
import { listPhotoIds } from '../store/app_state'
import type { AppStore } from '../store/app_store'
import { mergeRemoteRecords, storeRemotePhoto } from '../store/sync_actions'
import { createCoalescedTask } from './coalesced_task'
import { startStoreEffect } from './store_effect'
import { startSyncPusher } from './sync_pusher'

/** Also restores a photo that cleanup deleted before a remote edit reused it. */
async function pullMissingPhotos(store: AppStore): Promise<void> {
  const { photos, syncStore } = store.services
  for (const attachmentId of listPhotoIds(store.getState())) {
    if (photos.getPhotoUri(attachmentId)) continue
    const base64 = await syncStore.pullPhoto(attachmentId)
    if (base64) await storeRemotePhoto(store, attachmentId, base64)
  }
}

/** Pulls at launch, on foreground, on Retry, and when the cloud reports a change. */
export function startSyncEngine(store: AppStore): Unsubscribe {
  const { device, syncStore } = store.services
  const pullTask = createCoalescedTask(pullChanges)
  let cursor = INITIAL_CURSOR
  let hasMergeFailure = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function publishStatus(): void {
    const syncStatus = hasMergeFailure ? 'failed' : syncStore.getStatus()
    const skippedCloudItemCount = syncStore.getSkippedCount()
    const state = store.getState()
    if (
      syncStatus !== state.syncStatus ||
      skippedCloudItemCount !== state.skippedCloudItemCount
    ) {
      store.setState({ syncStatus, skippedCloudItemCount })
    }
  }

  async function pullChanges(): Promise<void> {
    clearTimeout(retryTimer)
    try {
      const result = await syncStore.pullRecordsSince(cursor)
      await mergeRemoteRecords(store, result.records)
      cursor = result.cursor
      await pullMissingPhotos(store)
      hasMergeFailure = false
    } catch {
      hasMergeFailure = true
      retryTimer = setTimeout(pullTask.requestRun, RETRY_DELAY_MILLISECONDS)
    }
    publishStatus()
  }

  const subscriptions = [
    syncStore.onStatusChange(publishStatus),
    syncStore.onRemoteChange(pullTask.requestRun),
    device.onBackground(() => void syncStore.flushQueue()),
    startSyncPusher(store),
    startStoreEffect(
      store,
      (state) => [state.refreshCount],
      () => {
        pullTask.requestRun()
        return syncStore.flushQueue()
      }
    )
  ]
  return () => {
    pullTask.stopRuns()
    clearTimeout(retryTimer)
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}
