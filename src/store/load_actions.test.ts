import { createPet } from '../../dev/sample_data/records'
import {
  createDose,
  createTestServices,
  dog,
  launchStore,
  loadStore
} from '../../tests/support/test_device'
import {
  acceptDamagedData,
  dismissSkippedRecords,
  loadStoredData
} from './load_actions'
import { updatePet } from './pet_actions'
import { getPetKey, STORAGE_KEYS } from './record_storage'
import { updateSettings } from './settings_actions'
import { mergeRemoteRecords } from './sync_actions'

const otherPet = createPet({ id: 'other' })
const DOG_KEY = getPetKey(dog.id)

describe.each([
  ['malformed', '{"version":1,"rec'],
  ['newer-version', '{"version":2,"records":[]}'],
  ['lost', undefined]
])('a %s pet key', (_name, text) => {
  function createDamagedServices(pets = [dog, otherPet]) {
    const services = createTestServices(pets)
    if (text) services.storage.values.set(DOG_KEY, text)
    else services.storage.values.delete(DOG_KEY)
    return services
  }

  test('is reported while the other pets load', async () => {
    const store = await loadStore(createDamagedServices())
    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      skippedRecordCount: 1,
      histories: [{ pet: otherPet }]
    })
  })

  test('is not overwritten', async () => {
    const services = createDamagedServices()
    const { store } = await launchStore(services)
    await updatePet(store, otherPet.id, { name: 'Rex' })
    expect(services.storage.values.get(DOG_KEY)).toBe(text)
  })

  test('of the only pet does not load as a fresh install', async () => {
    const store = await loadStore(createDamagedServices([dog]))
    expect(store.getState().loadStatus).toBe('damaged')
  })
})

test('an invalid record stays in storage when its key is written again', async () => {
  const services = createTestServices([
    dog,
    createDose(1, { givenDate: 'invalid-date' })
  ])
  await updatePet(await loadStore(services), dog.id, { name: 'Rex' })
  expect(services.storage.values.get(DOG_KEY)).toContain('invalid-date')
})

describe('after a read failure', () => {
  async function loadUnreadableStore() {
    const services = createTestServices([dog, otherPet])
    const setItem = jest.spyOn(services.storage, 'setItem')
    services.storage.shouldFailRead = (key) => key === DOG_KEY
    const store = await loadStore(services)
    services.storage.shouldFailRead = () => false
    return { store, setItem, values: services.storage.values }
  }

  test('a retry that reads null is still a failure and writes nothing', async () => {
    const { store, setItem, values } = await loadUnreadableStore()
    values.delete(DOG_KEY)
    await loadStoredData(store)
    expect(store.getState().loadStatus).toBe('damaged')
    expect(setItem).not.toHaveBeenCalled()
  })

  test('a retry that reads the key loads it', async () => {
    const { store } = await loadUnreadableStore()
    await loadStoredData(store)
    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      skippedRecordCount: 0
    })
  })

  test('the owner can continue with the readable pets', async () => {
    const { store } = await loadUnreadableStore()
    acceptDamagedData(store)
    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      histories: [{ pet: otherPet }]
    })
  })

  test('the report can be dismissed', async () => {
    const { store } = await loadUnreadableStore()
    dismissSkippedRecords(store)
    expect(store.getState().skippedRecordCount).toBe(0)
  })
})

test('unavailable storage fails the load', async () => {
  const services = createTestServices([dog])
  services.storage.isUnavailable = true
  expect((await loadStore(services)).getState().loadStatus).toBe('failed')
})

test('a merge does not rewrite a pet key of a newer version', async () => {
  const services = createTestServices([dog, otherPet])
  const text = '{"version":2,"records":[]}'
  services.storage.values.set(DOG_KEY, text)
  await mergeRemoteRecords(await loadStore(services), [dog])
  expect(services.storage.values.get(DOG_KEY)).toBe(text)
})

test('an action refuses to overwrite a key that could not be read', async () => {
  const services = createTestServices([dog])
  services.storage.shouldFailRead = (key) => key === STORAGE_KEYS.household
  const store = await loadStore(services)
  acceptDamagedData(store)
  await expect(updateSettings(store, { theme: 'dark' })).rejects.toMatchObject({
    code: 'storageUnreadable'
  })
})

test('a malformed reminders key does not block an install without pets', async () => {
  const services = createTestServices()
  services.storage.values.set(STORAGE_KEYS.reminders, '{')
  expect((await loadStore(services)).getState().loadStatus).toBe('ready')
})
