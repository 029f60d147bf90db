import type { ICloudDocumentsModule } from '../../../modules/icloud-documents/icloud_documents_module'
import type { KeyValueStorage } from '../storage/storage'
import { Emitter } from '../subscription'
import { createTaskQueue } from '../task_queue'
import { createAccountFiles } from './account_files'
import { ICloudAccount } from './icloud_account'
import { ICloudContainer, type LocalItems } from './icloud_container'
import { RecordIndex } from './record_index'
import {
  RETRY_DELAY_MILLISECONDS,
  UPLOAD_DELAY_MILLISECONDS
} from './sync_delays'
import type { SyncStatus } from './sync_status'
import type { SyncStore } from './sync_store'

type Timer = ReturnType<typeof setTimeout>

/** Calls nothing in `documents` or `storage` before the first push or pull. */
export function createICloudSyncStore(
  documents: ICloudDocumentsModule,
  storage: KeyValueStorage
): SyncStore {
  const account = new ICloudAccount(documents, storage)
  const index = new RecordIndex()
  const localItems: LocalItems = { index, photoReaders: new Map() }
  const enqueue = createTaskQueue()
  const remoteChanges = new Emitter()
  const statusChanges = new Emitter()
  let container: ICloudContainer | undefined
  let closedStatus: SyncStatus = 'pending'
  let status: SyncStatus = 'pending'
  let hasFailure = false
  let uploadTimer: Timer | undefined
  let retryTimer: Timer | undefined

  /** Checks the account each time, because iOS may not report a change. */
  async function openContainer(): Promise<ICloudContainer | undefined> {
    const accountStatus = await account.checkAccount()
    if (accountStatus === 'accepted' && (await documents.openContainer())) {
      container ??= new ICloudContainer(
        createAccountFiles(documents, account),
        localItems,
        await documents.getInstallationId()
      )
    } else {
      closedStatus = accountStatus === 'accepted' ? 'off' : accountStatus
      await closeContainer()
    }
    return container
  }

  function closeContainer(): Promise<void> {
    container = undefined
    return documents.closeContainer()
  }

  function setStatus(nextStatus: SyncStatus): void {
    status = nextStatus
    statusChanges.emit()
  }

  /** Serializes `operation`, and reports a failure as the status. */
  function runOperation<Result>(
    operation: () => Promise<Result>
  ): Promise<Result | undefined> {
    return enqueue(async () => {
      const result = await operation().catch(() => {
        hasFailure = true
        return undefined
      })
      if (hasFailure || container?.hasReadFailure()) scheduleRetry()
      else if (container?.hasWritableChanges()) scheduleUpload()
      setStatus(
        hasFailure ? 'failed' : (container?.getStatus() ?? closedStatus)
      )
      return result
    })
  }

  async function flushQueue(): Promise<void> {
    clearTimeout(uploadTimer)
    uploadTimer = undefined
    await runOperation(async () => {
      hasFailure = false
      const { cursor } = index
      await (await openContainer())?.readChanges()
      if (index.cursor !== cursor) remoteChanges.emit()
      await container?.writeChanges()
    })
  }

  // A push does not restart the timer: a launch pushes thousands of records.
  function scheduleUpload(): void {
    if (uploadTimer !== undefined) return
    const { cursor } = index
    uploadTimer = setTimeout(() => {
      uploadTimer = undefined
      if (index.cursor === cursor) void flushQueue()
      else scheduleUpload()
    }, UPLOAD_DELAY_MILLISECONDS)
  }

  function scheduleRetry(): void {
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined
      void flushAndRequestPull()
    }, RETRY_DELAY_MILLISECONDS)
  }

  async function flushAndRequestPull(): Promise<void> {
    await flushQueue()
    remoteChanges.emit()
  }

  documents.addListener('onChange', () => remoteChanges.emit())

  return {
    flushQueue,
    onRemoteChange: remoteChanges.subscribe,
    onStatusChange: statusChanges.subscribe,
    getStatus: () => status,
    getSkippedCount: () => container?.getSkippedCount() ?? 0,

    pushRecord(record) {
      if (!index.addRecord(record)) return
      scheduleUpload()
      if (status === 'synced') setStatus('pending')
    },

    pushPhoto(attachmentId, readPhoto) {
      localItems.photoReaders.set(attachmentId, readPhoto)
      scheduleUpload()
    },

    async pullRecordsSince(cursor) {
      await runOperation(async () => (await openContainer())?.readChanges())
      return index.listRecordsSince(cursor)
    },

    pullPhoto: (attachmentId) =>
      runOperation(async () => container?.readPhoto(attachmentId)),

    async acceptAccountChange() {
      await enqueue(async () => {
        await account.acceptCurrentAccount()
        await closeContainer()
      })
      await flushAndRequestPull()
    }
  }
}
