import { FakeCloud } from '../../../dev/fakes/fake_cloud'
import { FAKE_PHOTO_BASE64 } from '../../../dev/fakes/fake_photos'
import { FakeSyncStore } from '../../../dev/fakes/fake_sync_store'
import { MemoryStorage } from '../../../dev/fakes/memory_storage'
import { transferAllFiles } from '../../../tests/support/icloud_device'
import {
  SimulatedAccount,
  SimulatedDocuments
} from '../../../tests/support/simulated_icloud'
import {
  createDose,
  dog,
  flushPromises
} from '../../../tests/support/test_device'
import { QUOTA_ERROR_CODE } from './icloud_container'
import { createICloudSyncStore } from './icloud_sync_store'
import type { SyncStatus } from './sync_status'
import { INITIAL_CURSOR, type SyncStore } from './sync_store'

/** Two devices of one account. */
interface Harness {
  phone: SyncStore
  tablet: SyncStore
  /** Creates the condition that should give the phone `status`. */
  setPhoneCondition(status: SyncStatus): void
  transferChanges(): Promise<void>
}

function createFakeHarness(): Harness {
  const cloud = new FakeCloud()
  const phone = new FakeSyncStore(cloud)
  return {
    phone,
    tablet: new FakeSyncStore(cloud),
    setPhoneCondition: (status) => phone.setStatus(status),
    transferChanges: flushPromises
  }
}

function createICloudHarness(): Harness {
  const account = new SimulatedAccount()
  const [phone, tablet] = ['phone', 'tablet'].map((installationId) => {
    const documents = new SimulatedDocuments(account, installationId)
    const syncStore = createICloudSyncStore(documents, new MemoryStorage())
    // As the engine does: a pull requests the downloads.
    syncStore.onRemoteChange(() => syncStore.pullRecordsSince(INITIAL_CURSOR))
    return { documents, syncStore }
  })
  return {
    phone: phone.syncStore,
    tablet: tablet.syncStore,
    setPhoneCondition(status) {
      const { documents } = phone
      documents.setAccount(account)
      if (status === 'off') documents.setAccount(undefined)
      if (status === 'accountChanged')
        documents.setAccount(new SimulatedAccount('second-account'))
      documents.uploadErrorCode =
        status === 'storageFull' ? QUOTA_ERROR_CODE : undefined
      documents.shouldRefuse = () => status === 'failed'
      documents.setOnline(status !== 'pending')
    },
    transferChanges: () => transferAllFiles(phone, tablet)
  }
}

async function pullAllRecords(syncStore: SyncStore) {
  return (await syncStore.pullRecordsSince(INITIAL_CURSOR)).records
}

const BLOCKING_STATUSES = [
  'off',
  'pending',
  'storageFull',
  'accountChanged',
  'failed'
] as const

describe.each([
  ['FakeSyncStore', createFakeHarness],
  ['the iCloud SyncStore', createICloudHarness]
])('%s', (_name, createHarness) => {
  let harness: Harness
  let phone: SyncStore
  let tablet: SyncStore

  beforeEach(async () => {
    harness = createHarness()
    phone = harness.phone
    tablet = harness.tablet
    await Promise.all([phone, tablet].map(pullAllRecords))
  })

  test('a pushed record reaches the other device', async () => {
    phone.pushRecord(dog)
    await harness.transferChanges()
    expect(await pullAllRecords(tablet)).toEqual([dog])
  })

  test('an upload notifies the other device', async () => {
    const listener = jest.fn()
    tablet.onRemoteChange(listener)
    phone.pushRecord(dog)
    await harness.transferChanges()
    expect(listener).toHaveBeenCalled()
  })

  test('the status is synced after an upload', async () => {
    phone.pushRecord(dog)
    await harness.transferChanges()
    expect(phone.getStatus()).toBe('synced')
  })

  test('a cursor selects by arrival, not by updatedAt', async () => {
    phone.pushRecord(createDose(0))
    await harness.transferChanges()
    const { cursor } = await tablet.pullRecordsSince(INITIAL_CURSOR)
    phone.pushRecord(createDose(30))
    await harness.transferChanges()
    expect((await tablet.pullRecordsSince(cursor)).records).toEqual([
      createDose(30)
    ])
  })

  test('a repeated cursor returns the same records', async () => {
    phone.pushRecord(dog)
    await harness.transferChanges()
    await pullAllRecords(tablet)
    expect(await pullAllRecords(tablet)).toEqual([dog])
  })

  test('an older version that is pushed later does not win', async () => {
    const renamed = { ...dog, name: 'Rex', updatedAt: 2 }
    phone.pushRecord(renamed)
    await harness.transferChanges()
    tablet.pushRecord(dog)
    await harness.transferChanges()
    expect(await pullAllRecords(phone)).toEqual([renamed])
  })

  test('a pushed photo reaches the other device', async () => {
    phone.pushRecord({ ...dog, photoAttachmentId: 'portrait' })
    phone.pushPhoto('portrait', async () => FAKE_PHOTO_BASE64)
    await harness.transferChanges()
    await tablet.pullPhoto('portrait')
    await harness.transferChanges()
    expect(await tablet.pullPhoto('portrait')).toBe(FAKE_PHOTO_BASE64)
  })

  test('a photo that the cloud lacks is undefined', async () => {
    expect(await tablet.pullPhoto('absent')).toBeUndefined()
  })

  describe.each(BLOCKING_STATUSES)('in the condition %s', (status) => {
    const statusListener = jest.fn()

    beforeEach(async () => {
      statusListener.mockClear()
      phone.onStatusChange(statusListener)
      harness.setPhoneCondition(status)
      phone.pushRecord(dog)
      await harness.transferChanges()
    })

    test('the status is reported', () => {
      expect(statusListener).toHaveBeenCalled()
      expect(phone.getStatus()).toBe(status)
    })

    test('a push stays on the device', async () => {
      expect(await pullAllRecords(tablet)).toEqual([])
    })

    test('the push uploads when the condition ends', async () => {
      harness.setPhoneCondition('synced')
      await phone.flushQueue()
      await harness.transferChanges()
      expect(await pullAllRecords(tablet)).toEqual([dog])
    })
  })

  test('accepting an account change resumes sync', async () => {
    harness.setPhoneCondition('accountChanged')
    await harness.transferChanges()
    await phone.acceptAccountChange()
    await harness.transferChanges()
    expect(phone.getStatus()).toBe('synced')
  })
})
