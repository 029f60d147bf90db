import type { FakeServices } from '../dev/fakes/fake_services'
import { createPet, storeUnlock } from '../dev/sample_data/records'
import { getPetFormValues } from '../src/domain/pet'
import type { CustomProduct } from '../src/domain/product'
import { createTreatmentTombstone } from '../src/domain/treatment'
import { getTreatmentFormValues } from '../src/domain/treatment_form'
import type { AppStore } from '../src/store/app_store'
import { addPet, deletePet, updatePet } from '../src/store/pet_actions'
import {
  addCustomProduct,
  deleteCustomProduct
} from '../src/store/product_actions'
import { stepLeadDays, updateSettings } from '../src/store/settings_actions'
import { mergeRemoteRecords } from '../src/store/sync_actions'
import {
  deleteTreatment,
  logTreatmentAgain,
  restoreTreatment,
  saveTreatment
} from '../src/store/treatment_actions'
import {
  createDose,
  createTestServices,
  dog,
  flushPromises,
  launchStore,
  listFireTimes
} from './support/test_device'

const dose = createDose(20, { notes: 'With food' })
const deletedDose = createDose(2)
const doseValues = getTreatmentFormValues(dose)
const customProduct: CustomProduct = {
  kind: 'product',
  id: 'custom',
  name: 'Milbemax',
  species: ['dog'],
  covers: ['heartworm'],
  protectionDays: 30,
  builtIn: false,
  updatedAt: 1,
  deleted: false
}
const RECORDS = [
  dog,
  dose,
  createTreatmentTombstone(deletedDose, 0),
  customProduct
]

type Action = (store: AppStore) => Promise<unknown>

const ACTIONS: Record<string, Action> = {
  addPet: (store) =>
    addPet(store, 'nova', getPetFormValues(createPet({ name: 'Nova' }))),
  updatePet: (store) => updatePet(store, dog.id, { name: 'Rex' }),
  deletePet: (store) => deletePet(store, dog.id),
  addTreatment: (store) =>
    saveTreatment(store, {
      petId: dog.id,
      treatmentId: 'new',
      values: { ...doseValues, givenDate: '2027-01-09' },
      changes: {}
    }),
  editTreatment: (store) =>
    saveTreatment(store, {
      petId: dog.id,
      treatmentId: dose.id,
      values: doseValues,
      changes: { givenDate: '2027-01-03' }
    }),
  logTreatmentAgain: (store) =>
    logTreatmentAgain(store, dog.id, dose.productId),
  deleteTreatment: (store) => deleteTreatment(store, dog.id, dose.id),
  restoreTreatment: (store) => restoreTreatment(store, deletedDose),
  addCustomProduct: (store) =>
    addCustomProduct(store, 'dog', {
      name: 'Vectra',
      covers: ['flea'],
      protectionDays: '30'
    }),
  deleteCustomProduct: (store) => deleteCustomProduct(store, customProduct.id),
  updateSettings: (store) => updateSettings(store, { remindersOn: false }),
  stepLeadDays: (store) => stepLeadDays(store, 1),
  mergeRemoteRecords: (store) =>
    mergeRemoteRecords(store, [createDose(1), createDose(3)])
}

/** AsyncStorage can keep the value of a write that it reports as failed. */
const FAULTS = {
  'a rejected write': { isStored: false, isFatal: false },
  'a rejected write that was stored': { isStored: true, isFatal: false },
  'termination before a write': { isStored: false, isFatal: true },
  'termination after a write': { isStored: true, isFatal: true }
}

interface Fault {
  writeIndex: number
  isStored: boolean
  isFatal: boolean
}

/** After a fatal fault no write settles, as in a process that has ended. */
function injectFault({ storage }: FakeServices, fault?: Fault) {
  const setItem = storage.setItem.bind(storage)
  let writeCount = 0
  return jest
    .spyOn(storage, 'setItem')
    .mockImplementation(async (key, value) => {
      const index = writeCount++
      const isTerminated = fault?.isFatal && index >= fault.writeIndex
      if (index !== fault?.writeIndex && !isTerminated)
        return setItem(key, value)
      if (index === fault.writeIndex && fault.isStored)
        await setItem(key, value)
      if (isTerminated) return new Promise(() => {})
      throw new Error(`Injected failure of write ${index}`)
    })
}

/** Relaunches, and returns what the owner then sees and is reminded of. */
async function readAfterRelaunch(services: FakeServices) {
  const { store, stopEffects } = await launchStore(services)
  stopEffects()
  const { histories, products, settings, loadStatus, skippedRecordCount } =
    store.getState()
  return {
    loadStatus,
    skippedRecordCount,
    settings,
    productNames: products.map(({ name }) => name).sort(),
    pets: histories.map(({ pet, treatments }) => [
      pet.name,
      treatments.map(({ givenDate, notes }) => [givenDate, notes])
    ]),
    fireTimes: await listFireTimes(services)
  }
}

async function runAction(action: Action, fault?: Fault) {
  const services = createTestServices(RECORDS)
  storeUnlock(services)
  // Without iCloud, only local storage can bring a record back.
  services.syncStore.setStatus('off')
  const { store, stopEffects } = await launchStore(services)
  const setItem = injectFault(services, fault)
  let isConfirmed = false
  action(store).then(
    () => (isConfirmed = true),
    () => (isConfirmed = false)
  )
  await flushPromises()
  stopEffects()
  const writeCount = setItem.mock.calls.length
  setItem.mockRestore()
  services.syncStore = createTestServices().syncStore
  return { isConfirmed, writeCount, view: await readAfterRelaunch(services) }
}

describe.each(Object.entries(ACTIONS))('%s', (_name, action) => {
  test.each(Object.entries(FAULTS))(
    'is whole or absent after %s, and whole if it was confirmed',
    async (_faultName, fault) => {
      const before = await runAction(async () => {})
      const after = await runAction(action)
      expect(after.view).not.toEqual(before.view)

      for (let writeIndex = 0; writeIndex < after.writeCount; writeIndex++) {
        const { isConfirmed, view } = await runAction(action, {
          ...fault,
          writeIndex
        })

        expect(
          isConfirmed ? [after.view] : [before.view, after.view]
        ).toContainEqual(view)
      }
    }
  )
})
