import { createPet } from '../../dev/sample_data/records'
import {
  createDose,
  createTestServices,
  dog,
  flushPromises,
  launchStore,
  loadStore,
  readStoredTreatments
} from '../../tests/support/test_device'
import type { DataRecord } from '../domain/data_record'
import { getFreePetId } from '../domain/entitlement'
import { DEFAULT_SETTINGS_RECORD } from '../domain/settings'
import { createTreatmentTombstone } from '../domain/treatment'
import { getTreatmentFormValues } from '../domain/treatment_form'
import { RETRY_DELAY_MILLISECONDS } from '../services/sync/sync_delays'
import { INITIAL_CURSOR } from '../services/sync/sync_store'
import { acceptDamagedData } from '../store/load_actions'
import { deletePet } from '../store/pet_actions'
import { getPetKey } from '../store/record_storage'
import { refreshApp } from '../store/refresh_actions'
import { dismissReplacedNote, mergeRemoteRecords } from '../store/sync_actions'
import { logTreatmentAgain, saveTreatment } from '../store/treatment_actions'

const dose = createDose(1, { notes: 'With food' })
const DOG_KEY = getPetKey(dog.id)

async function launchDevice(records: DataRecord[]) {
  const services = createTestServices(records)
  const { store } = await launchStore(services)
  const { cloud } = services.syncStore
  return {
    services,
    store,
    cloud,
    async receiveRecords(...remoteRecords: DataRecord[]) {
      cloud.addRecords(remoteRecords)
      await flushPromises()
    }
  }
}

function editDose(notes: string | undefined, delayMilliseconds = 1) {
  return { ...dose, notes, updatedAt: dose.updatedAt + delayMilliseconds }
}

describe('pushing', () => {
  test('launch pushes the stored records, and no default settings', async () => {
    const { cloud } = await launchDevice([dog, dose])
    expect(cloud.records.listRecords()).toEqual([dog, dose])
  })

  test('a log pushes only the new treatment', async () => {
    const { store, services } = await launchDevice([
      dog,
      dose,
      createPet({ id: 'other', createdAt: 2 })
    ])
    const pushRecord = jest.spyOn(services.syncStore, 'pushRecord')
    const treatment = await logTreatmentAgain(store, dog.id, dose.productId)
    expect(pushRecord.mock.calls).toEqual([[treatment]])
  })
})

describe('merging', () => {
  test('remote settings apply', async () => {
    const { store, receiveRecords } = await launchDevice([])
    await receiveRecords({
      ...DEFAULT_SETTINGS_RECORD,
      leadDays: 7,
      updatedAt: 1
    })
    expect(store.getState().settings.leadDays).toBe(7)
  })

  test('a treatment is hidden until its pet arrives', async () => {
    const { store, receiveRecords } = await launchDevice([])
    await receiveRecords(dose)
    expect(store.getState().histories).toEqual([])
    await receiveRecords(dog)
    expect(store.getState().histories).toMatchObject([{ treatments: [dose] }])
  })

  test('a dose that arrives for a deleted pet leaves no text in storage or the cloud', async () => {
    const { store, services, cloud, receiveRecords } = await launchDevice([dog])
    await deletePet(store, dog.id)
    await receiveRecords(dose)
    expect(
      JSON.stringify([
        [...services.storage.values],
        cloud.records.listRecords()
      ])
    ).not.toContain('With food')
  })

  test('records that are already stored cause no write', async () => {
    const { store, services } = await launchDevice([dog, dose])
    const setItem = jest.spyOn(services.storage, 'setItem')
    await mergeRemoteRecords(store, [{ ...dog }, { ...dose }])
    expect(setItem).not.toHaveBeenCalled()
  })

  test('a delayed pull does not replace a deletion made during the delay', async () => {
    const { store, services, receiveRecords } = await launchDevice([dog])
    services.syncStore.pullDelayMilliseconds = 5000
    await receiveRecords({ ...dog, name: 'Rex', updatedAt: 2 })
    await deletePet(store, dog.id)
    await jest.advanceTimersByTimeAsync(10_000)
    expect(store.getState().histories).toEqual([])
  })

  test('a key that could not be read is not overwritten', async () => {
    const services = createTestServices([dog, dose])
    services.storage.shouldFailRead = (key) => key === DOG_KEY
    const store = await loadStore(services)
    acceptDamagedData(store)
    await mergeRemoteRecords(store, [dog])
    expect(services.storage.values.get(DOG_KEY)).toContain(dose.id)
  })
})

describe('on a locked device', () => {
  const olderPet = createPet({ id: 'older', createdAt: 0 })

  test('the editable pet stays editable when an older one arrives', async () => {
    const { store, receiveRecords } = await launchDevice([dog])
    await receiveRecords(olderPet)
    expect(getFreePetId(store.getState())).toBe(dog.id)
  })

  test('without a pet, the oldest that arrives is editable', async () => {
    const { store, receiveRecords } = await launchDevice([])
    await receiveRecords(dog, olderPet)
    expect(getFreePetId(store.getState())).toBe(olderPet.id)
  })
})

describe('a failed local write', () => {
  async function launchFailedDevice() {
    const device = await launchDevice([])
    const { storage } = device.services
    storage.shouldFailWrite = (key) => key === DOG_KEY
    await device.receiveRecords(
      dog,
      dose,
      createPet({ id: 'other', createdAt: 2 })
    )
    storage.shouldFailWrite = () => false
    return device
  }

  test('is reported, and the other pets merge', async () => {
    const { store } = await launchFailedDevice()
    expect(store.getState()).toMatchObject({
      syncStatus: 'failed',
      histories: [{ pet: { id: 'other' } }]
    })
  })

  test('does not advance the cursor', async () => {
    const { store, services } = await launchFailedDevice()
    const pullRecordsSince = jest.spyOn(services.syncStore, 'pullRecordsSince')
    refreshApp(store)
    expect(pullRecordsSince).toHaveBeenCalledWith(INITIAL_CURSOR)
  })

  test('is retried after a delay', async () => {
    const { store, services } = await launchFailedDevice()
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MILLISECONDS)
    expect(await readStoredTreatments(services)).toEqual([dose])
    expect(store.getState().syncStatus).toBe('synced')
  })
})

describe('a replaced note', () => {
  async function launchWithRemoteRecord(record: DataRecord) {
    const device = await launchDevice([dog, dose])
    await device.receiveRecords(record)
    return {
      ...device,
      async readReplacedNotes() {
        const store = await loadStore(device.services)
        return store.getState().documents.get(dog.id)?.replacedNotes ?? []
      }
    }
  }

  test.each(['No reaction', undefined])(
    'is stored when the remote note is %p',
    async (notes) => {
      const device = await launchWithRemoteRecord(editDose(notes))
      expect(await device.readReplacedNotes()).toEqual([
        { id: expect.any(String), treatmentId: dose.id, notes: 'With food' }
      ])
    }
  )

  test('is not stored when the remote note contains it', async () => {
    const device = await launchWithRemoteRecord(
      editDose('With food. No reaction')
    )
    expect(await device.readReplacedNotes()).toEqual([])
  })

  test('survives a second replacement', async () => {
    const device = await launchWithRemoteRecord(editDose('No reaction'))
    await device.receiveRecords(editDose('Vomited', 2))
    expect(await device.readReplacedNotes()).toMatchObject([
      { notes: 'With food' },
      { notes: 'No reaction' }
    ])
  })

  test('survives another write to its pet', async () => {
    const device = await launchWithRemoteRecord(editDose('No reaction'))
    await logTreatmentAgain(device.store, dog.id, dose.productId)
    expect(await device.readReplacedNotes()).toHaveLength(1)
  })

  test.each([
    [
      'keeps a remote note that it overwrites',
      'With food',
      ['With food. Vomited']
    ],
    ['keeps no note that it showed', 'With food. Vomited', []]
  ])('a saved form %s', async (_name, baseNotes, expectedTexts) => {
    const device = await launchWithRemoteRecord(editDose('With food. Vomited'))
    await saveTreatment(device.store, {
      petId: dog.id,
      treatmentId: dose.id,
      values: getTreatmentFormValues(dose),
      changes: { notes: 'No reaction' },
      baseNotes
    })
    const replacedNotes = await device.readReplacedNotes()
    expect(replacedNotes.map(({ notes }) => notes)).toEqual(expectedTexts)
  })

  test('is not pushed', async () => {
    const { cloud } = await launchWithRemoteRecord(editDose('No reaction'))
    expect(JSON.stringify(cloud.records.listRecords())).not.toContain(
      'With food'
    )
  })

  test('can be dismissed', async () => {
    const device = await launchWithRemoteRecord(editDose('No reaction'))
    const [{ id }] = await device.readReplacedNotes()
    await dismissReplacedNote(device.store, dog.id, id)
    expect(await device.readReplacedNotes()).toEqual([])
  })

  test.each<DataRecord>([
    createTreatmentTombstone(dose, dose.updatedAt + 2),
    { kind: 'pet', id: dog.id, updatedAt: 2, deleted: true }
  ])('leaves storage when its $kind is deleted', async (tombstone) => {
    const { services, receiveRecords } = await launchWithRemoteRecord(
      editDose('No reaction')
    )
    await receiveRecords(tombstone)
    expect(services.storage.values.get(DOG_KEY)).not.toContain('With food')
  })
})
