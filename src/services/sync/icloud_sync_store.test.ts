import {
  launchICloudDevice,
  transferAllFiles,
  type ICloudDevice
} from '../../../tests/support/icloud_device'
import { SimulatedAccount } from '../../../tests/support/simulated_icloud'
import {
  createDose,
  dog,
  flushPromises
} from '../../../tests/support/test_device'
import { serializeRecordFile } from '../../domain/record_file'
import { DEFAULT_SETTINGS_RECORD } from '../../domain/settings'
import { updatePet } from '../../store/pet_actions'
import { getPetKey } from '../../store/record_storage'
import { refreshApp } from '../../store/refresh_actions'
import { acceptAccountChange } from '../../store/sync_actions'
import { MAX_RECORD_FILE_BYTES, MAX_RECORD_LENGTH } from './cloud_limits'
import { SERVER_UNAVAILABLE_ERROR_CODE } from './icloud_container'
import { RECORD_BATCH_SIZE } from './record_batches'
import { RETRY_DELAY_MILLISECONDS } from './sync_delays'

const OWN_NAME = 'records-phone-1.json'
const OTHER_NAME = 'records-tablet-1.json'
const dose = createDose(1)
let account: SimulatedAccount

beforeEach(() => {
  account = new SimulatedAccount()
})

async function launchSyncedPhone(records = [dog, dose]) {
  const phone = await launchICloudDevice(account, 'phone', records)
  await transferAllFiles(phone)
  phone.documents.writtenNames.length = 0
  return phone
}

function readCloudRecords(name = OWN_NAME) {
  return JSON.parse(account.readText(name) ?? '').records
}

describe('uploads', () => {
  test('a burst of changes is one upload', async () => {
    const phone = await launchSyncedPhone()
    for (const name of ['A', 'B', 'C', 'D', 'E']) {
      await updatePet(phone.store, dog.id, { name })
      await jest.advanceTimersByTimeAsync(1500)
    }
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual([OWN_NAME])
  })

  test('entering the background writes without the delay', async () => {
    const phone = await launchSyncedPhone()
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    phone.fakes.device.backgroundEvents.emit()
    await flushPromises()
    expect(phone.documents.writtenNames).toEqual([OWN_NAME])
  })

  test('a relaunch without changes writes nothing', async () => {
    const phone = await launchSyncedPhone()
    await phone.relaunchApp()
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual([])
  })

  test('a fresh install with default settings writes nothing', async () => {
    await launchSyncedPhone([])
    expect(account.files.size).toBe(0)
  })

  test('a change that termination kept from uploading uploads at launch', async () => {
    const phone = await launchSyncedPhone()
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    await phone.relaunchApp()
    await transferAllFiles(phone)
    expect(account.readText(OWN_NAME)).toContain('Rex')
  })

  test('a save does not wait for a native call that never returns', async () => {
    const phone = await launchSyncedPhone()
    phone.documents.listFiles = () => new Promise(() => undefined)
    refreshApp(phone.store)
    await flushPromises()
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    expect(phone.state.histories[0].pet.name).toBe('Rex')
  })

  test('nothing is written before the first listing', async () => {
    const phone = await launchSyncedPhone()
    phone.documents.hasGathered = false
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual([])
  })

  test('a written file is pending until iOS has uploaded it', async () => {
    const phone = await launchICloudDevice(account, 'phone', [dog])
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MILLISECONDS)
    expect(phone.state.syncStatus).toBe('pending')
  })

  test.each([
    [SERVER_UNAVAILABLE_ERROR_CODE, 'pending'],
    [512, 'failed']
  ])('upload error %i gives the status %s', async (errorCode, status) => {
    const phone = await launchICloudDevice(account, 'phone', [dog])
    phone.documents.uploadErrorCode = errorCode
    await transferAllFiles(phone)
    expect(phone.state.syncStatus).toBe(status)
  })
})

describe('a refused write', () => {
  async function launchRefusedPhone() {
    const phone = await launchSyncedPhone()
    jest
      .spyOn(phone.documents, 'writeFile')
      .mockRejectedValueOnce(new Error('Injected failure'))
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    await transferAllFiles(phone)
    return phone
  }

  test('gives the status failed', async () => {
    expect((await launchRefusedPhone()).state.syncStatus).toBe('failed')
  })

  test('is retried by refreshApp', async () => {
    const phone = await launchRefusedPhone()
    refreshApp(phone.store)
    await flushPromises()
    expect(phone.documents.writtenNames).toEqual([OWN_NAME])
  })

  test('is retried after a delay', async () => {
    const phone = await launchRefusedPhone()
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MILLISECONDS)
    expect(phone.documents.writtenNames).toEqual([OWN_NAME])
  })
})

describe("this installation's file", () => {
  test('keeps the records that local storage lost', async () => {
    const phone = await launchSyncedPhone()
    phone.fakes.storage.values.set(
      getPetKey(dog.id),
      serializeRecordFile([{ ...dog, updatedAt: 2 }])
    )
    await phone.relaunchApp()
    await transferAllFiles(phone)
    expect(readCloudRecords()).toEqual([{ ...dog, updatedAt: 2 }, dose])
  })

  test('restores local storage that was emptied', async () => {
    const phone = await launchSyncedPhone()
    phone.fakes.storage.values.clear()
    await phone.relaunchApp()
    expect(phone.state.histories).toMatchObject([
      { pet: dog, treatments: [dose] }
    ])
  })

  test('is not written while it cannot be read', async () => {
    const phone = await launchSyncedPhone()
    jest
      .spyOn(phone.documents, 'readFile')
      .mockRejectedValue(new Error('Injected failure'))
    await phone.relaunchApp()
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual([])
  })

  test('keeps an invalid record when it is written again', async () => {
    const phone = await launchSyncedPhone()
    account.storeFile(OWN_NAME, serializeRecordFile([{ kind: 'visit' }]))
    await transferAllFiles(phone)
    expect(readCloudRecords()).toEqual([dog, dose, { kind: 'visit' }])
  })

  test('is written again after its deletion from iCloud', async () => {
    const phone = await launchSyncedPhone()
    account.files.clear()
    await transferAllFiles(phone)
    expect(readCloudRecords()).toEqual([dog, dose])
  })

  test('moves to the next name if a newer release wrote it', async () => {
    const phone = await launchSyncedPhone()
    account.storeFile(OWN_NAME, '{"version":2}')
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual(['records-phone-2.json'])
  })
})

describe.each([
  ['malformed', () => '{"version":1,"rec'],
  ['newer-version', () => '{"version":2,"records":[]}'],
  ['oversized', () => serializeRecordFile([]).padEnd(MAX_RECORD_FILE_BYTES + 1)]
])('a %s file', (_name, createText) => {
  beforeEach(() => {
    account.storeFile('records-other-1.json', createText())
    account.storeFile(OTHER_NAME, serializeRecordFile([dose]))
  })

  test('is counted while the other files merge', async () => {
    expect((await launchSyncedPhone([dog])).state).toMatchObject({
      syncStatus: 'synced',
      skippedCloudItemCount: 1,
      histories: [{ treatments: [dose] }]
    })
  })

  test('is left untouched', async () => {
    const version = account.files.get('records-other-1.json')
    await launchSyncedPhone()
    expect(account.files.get('records-other-1.json') === version).toBe(true)
  })
})

test.each([
  ['is oversized', createDose(2, { notes: 'x'.repeat(MAX_RECORD_LENGTH) })],
  [
    'has no later safe timestamp',
    createDose(2, { updatedAt: Number.MAX_SAFE_INTEGER })
  ],
  ['has the id of its pet', createDose(2, { id: dog.id })],
  [
    'has the id of the settings',
    { ...DEFAULT_SETTINGS_RECORD, kind: 'product', deleted: true }
  ]
])('a record that %s is skipped and counted', async (_name, record) => {
  account.storeFile(OTHER_NAME, serializeRecordFile([record, dose]))
  expect((await launchSyncedPhone([dog])).state).toMatchObject({
    skippedCloudItemCount: 1,
    householdRecords: [],
    histories: [{ pet: dog, treatments: [dose] }]
  })
})

test('an unreadable file does not stop the others', async () => {
  account.storeFile('records-other-1.json', serializeRecordFile([]))
  account.storeFile(OTHER_NAME, serializeRecordFile([dose]))
  const phone = await launchICloudDevice(account, 'phone', [dog])
  phone.documents.shouldRefuse = (name) => name === 'records-other-1.json'
  await transferAllFiles(phone)
  expect(phone.state).toMatchObject({
    syncStatus: 'failed',
    histories: [{ treatments: [dose] }]
  })
})

describe('after an account change', () => {
  async function launchOnSecondAccount() {
    const phone = await launchSyncedPhone([dog])
    account = new SimulatedAccount('second-account')
    account.storeFile(OTHER_NAME, serializeRecordFile([dose]))
    phone.documents.setAccount(account)
    await phone.relaunchApp()
    await transferAllFiles(phone)
    return phone
  }

  test('nothing is exchanged', async () => {
    const phone = await launchOnSecondAccount()
    expect(phone.documents.writtenNames).toEqual([])
    expect(phone.state).toMatchObject({
      syncStatus: 'accountChanged',
      histories: [{ treatments: [] }]
    })
  })

  test('consent merges in both directions', async () => {
    const phone = await launchOnSecondAccount()
    await acceptAccountChange(phone.store)
    await transferAllFiles(phone)
    expect(readCloudRecords()).toEqual([dog, dose])
    expect(phone.state.histories[0].treatments).toEqual([dose])
  })
})

describe('an account change during a sync', () => {
  /** Changes the account after the sync has checked it and listed the files. */
  async function changeAccountAfterListing(phone: ICloudDevice) {
    const secondAccount = new SimulatedAccount('second-account')
    secondAccount.storeFile(OTHER_NAME, serializeRecordFile([dose]))
    const listing = await phone.documents.listFiles()
    jest
      .spyOn(phone.documents, 'listFiles')
      .mockImplementationOnce(async () => {
        phone.documents.setAccount(secondAccount)
        phone.documents.transferFiles()
        await phone.documents.startDownload(OTHER_NAME)
        phone.documents.completeDownloads()
        return listing?.map((file) => ({ ...file, modifiedAt: 0 })) ?? null
      })
    await transferAllFiles(phone)
  }

  async function launchInterruptedPhone() {
    account.storeFile(OTHER_NAME, serializeRecordFile([]))
    const phone = await launchSyncedPhone([dog])
    await updatePet(phone.store, dog.id, { name: 'Rex' })
    await changeAccountAfterListing(phone)
    return phone
  }

  test('writes nothing to the new account', async () => {
    const phone = await launchInterruptedPhone()
    expect(phone.documents.writtenNames).toEqual([])
  })

  test('reads nothing from the new account', async () => {
    const phone = await launchInterruptedPhone()
    expect(phone.state.histories[0].treatments).toEqual([])
  })

  test('gives the status accountChanged', async () => {
    const phone = await launchInterruptedPhone()
    expect(phone.state.syncStatus).toBe('accountChanged')
  })
})

describe('a file of several batches', () => {
  const doses = Array.from({ length: RECORD_BATCH_SIZE * 2 }, (_, index) =>
    createDose(1, { id: `dose-${index}` })
  )

  test('merges every record', async () => {
    account.storeFile(OTHER_NAME, serializeRecordFile(doses))
    const phone = await launchSyncedPhone([dog])
    expect(phone.state.histories[0].treatments).toHaveLength(doses.length)
  })

  test('is not written again at launch', async () => {
    const phone = await launchSyncedPhone([dog, ...doses])
    await phone.relaunchApp()
    await transferAllFiles(phone)
    expect(phone.documents.writtenNames).toEqual([])
  })

  test.each([0, 1, 2, 3, 4])(
    'receives an edit made %i ms into the launch merge',
    async (delayMilliseconds) => {
      const phone = await launchSyncedPhone([dog, ...doses])
      await phone.relaunchApp()
      await jest.advanceTimersByTimeAsync(delayMilliseconds)
      await updatePet(phone.store, dog.id, { name: 'Rex' })
      await transferAllFiles(phone)
      expect(account.readText(OWN_NAME)).toContain('Rex')
    }
  )
})
