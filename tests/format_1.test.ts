// Devices hold data in this format. Never edit the fixtures or the expected
// values to suit a later release: add a migration and a new fixture directory.
import { ICloudAccount } from '../src/services/sync/icloud_account'
import type { AppState } from '../src/store/app_state'
import cloudFile from './fixtures/format_1/cloud_file.json'
import storedFiles from './fixtures/format_1/storage.json'
import { launchICloudDevice, transferAllFiles } from './support/icloud_device'
import {
  SimulatedAccount,
  SimulatedDocuments
} from './support/simulated_icloud'
import { createTestServices, loadStore } from './support/test_device'

const [
  pet,
  notedDose,
  customDose,
  deletedDose,
  deletedPet,
  ...householdRecords
] = cloudFile.records

function expectSyncedRecords(state: AppState) {
  expect([...state.documents.values()]).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        pet,
        treatments: [notedDose, customDose],
        tombstones: [deletedDose]
      }),
      expect.objectContaining({ pet: deletedPet })
    ])
  )
  expect(state.householdRecords).toEqual(householdRecords)
  expect(state).toMatchObject({
    loadStatus: 'ready',
    skippedRecordCount: 0,
    skippedCloudItemCount: 0
  })
}

function createStoredServices() {
  const services = createTestServices()
  for (const [key, file] of Object.entries(storedFiles)) {
    services.storage.values.set(key, JSON.stringify(file))
  }
  return services
}

test('every stored record loads', async () => {
  expectSyncedRecords((await loadStore(createStoredServices())).getState())
})

test('all device-local data loads', async () => {
  const store = await loadStore(createStoredServices())
  expect(store.getState()).toMatchObject({
    entitlement: storedFiles['pawrasol:entitlement'].records[0],
    reminders: storedFiles['pawrasol:reminders'].records,
    histories: [
      { replacedNotes: [{ treatmentId: notedDose.id, notes: 'No reaction' }] }
    ]
  })
  expect(store.drafts.findDraft(pet.id, undefined)).toEqual(
    storedFiles['pawrasol:drafts'].records[0]
  )
})

test.each([
  [storedFiles['pawrasol:icloud-account'].records[0], 'accepted'],
  ['second-account', 'accountChanged']
])('the stored account compares with token %s as %s', async (token, status) => {
  const documents = new SimulatedDocuments(new SimulatedAccount(token), 'phone')
  const account = new ICloudAccount(documents, createStoredServices().storage)
  expect(await account.checkAccount()).toBe(status)
})

test('every record of the cloud file loads on a fresh install', async () => {
  const account = new SimulatedAccount()
  account.storeFile('records-tablet-1.json', JSON.stringify(cloudFile))
  const phone = await launchICloudDevice(account, 'phone')
  await transferAllFiles(phone)
  expectSyncedRecords(phone.state)
})
