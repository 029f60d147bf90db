import { createRandom } from '../../dev/sample_data/generated_dataset'
import type { DataRecord } from '../../src/domain/data_record'
import { listPetRecords } from '../../src/domain/pet_document'
import { getTreatmentFormValues } from '../../src/domain/treatment_form'
import { startSyncEngine } from '../../src/effects/sync_engine'
import { ActionError } from '../../src/store/action_error'
import type { AppStore } from '../../src/store/app_store'
import { addPet, deletePet, updatePet } from '../../src/store/pet_actions'
import {
  addCustomProduct,
  deleteCustomProduct
} from '../../src/store/product_actions'
import { stepLeadDays } from '../../src/store/settings_actions'
import {
  deleteTreatment,
  saveTreatment
} from '../../src/store/treatment_actions'
import { launchICloudDevice, type ICloudDevice } from './icloud_device'
import { SimulatedAccount } from './simulated_icloud'
import { createDose, dog, loadStore } from './test_device'

const DEVICE_NAMES = ['phone', 'tablet', 'spare']
const STEP_COUNT = 60
/** Two devices often share a skew, so that timestamps tie. */
const SKEWS_MILLISECONDS = [0, 0, 0, 1, -5000, 3_600_000, -86_400_000]
const DELAYS_MILLISECONDS = [0, 0, 500, 2000, 4000]
const FINAL_ROUND_MILLISECONDS = 10_000
const FINAL_ROUND_COUNT = 12
const TREATMENT_VALUES = getTreatmentFormValues(createDose(1))

function listStoreRecords(store: AppStore): DataRecord[] {
  const { documents, householdRecords } = store.getState()
  return [
    ...householdRecords,
    ...[...documents.values()].flatMap(listPetRecords)
  ]
}

/** The other effects write no synced record. */
function startUnlockedSync(store: AppStore) {
  store.setState({ entitlement: { unlocked: true } })
  return startSyncEngine(store)
}

/** Applies random edits and faults, then removes the faults and lets sync finish. */
export async function runSimulation(seed: number) {
  // Consecutive seeds of a linear congruential generator start with similar values.
  const getRandomInteger = createRandom(Math.imul(seed, 0x9e3779b1) >>> 0)
  const pickItem = <Item>(items: readonly Item[]): Item | undefined =>
    items[getRandomInteger(items.length)]
  const account = new SimulatedAccount()
  const confirmedWrites: DataRecord[] = [dog]
  const devices: ICloudDevice[] = []
  for (const name of DEVICE_NAMES) {
    devices.push(
      await launchICloudDevice(
        account,
        name,
        name === 'spare' ? [] : [dog],
        startUnlockedSync
      )
    )
  }

  /** `label` is unique to the step. */
  function runEdit(store: AppStore, label: string) {
    const { histories, products } = store.getState()
    const history = pickItem(histories)
    const petValues = {
      name: label,
      species: 'dog',
      breed: '',
      photoAttachmentId: undefined
    } as const
    if (!history) return addPet(store, label, petValues)
    const petId = history.pet.id
    const treatmentId = pickItem(history.treatments)?.id ?? label
    const product = pickItem(products.filter(({ builtIn }) => !builtIn))
    const saveNotes = (id: string) =>
      saveTreatment(store, {
        petId,
        treatmentId: id,
        values: { ...TREATMENT_VALUES, notes: label },
        changes: { notes: label }
      })
    const edits = [
      ...Array.from({ length: 4 }, () => () => saveNotes(label)),
      ...Array.from({ length: 4 }, () => () => saveNotes(treatmentId)),
      () => deleteTreatment(store, petId, treatmentId),
      () => addPet(store, label, petValues),
      () => updatePet(store, petId, { name: label }),
      () => deletePet(store, petId),
      () => stepLeadDays(store, 1),
      () =>
        product
          ? deleteCustomProduct(store, product.id)
          : addCustomProduct(store, 'dog', {
              name: label,
              covers: ['flea'],
              protectionDays: '30'
            })
    ]
    return pickItem(edits)?.()
  }

  /** The three tasks are adjacent in the queue, so no merge runs between them. */
  async function recordEdit(device: ICloudDevice, label: string) {
    const store = device.store
    const readRecords = () => store.enqueue(async () => listStoreRecords(store))
    const [before, , after] = await Promise.all([
      readRecords(),
      runEdit(store, label)?.catch((error: Error) => {
        const isExpected =
          error instanceof ActionError || error.message.startsWith('Injected')
        if (!isExpected) throw error
      }),
      readRecords()
    ])
    confirmedWrites.push(...after.filter((record) => !before.includes(record)))
  }

  function runEvent(device: ICloudDevice) {
    const { documents, fakes } = device
    const isFaulty = getRandomInteger(3) === 0
    const upload = pickItem(
      account.uploads.filter(
        ({ name }) => !name.includes(device.installationId)
      )
    )
    const events = [
      ...Array.from(
        { length: 5 },
        () => () => devices.forEach((other) => other.documents.transferFiles())
      ),
      () => documents.uploadFiles(),
      () => documents.completeDownloads(),
      // An old version arrives after a newer one.
      () => upload && documents.receiveVersion(upload),
      // iCloud keeps a second copy under another name.
      () =>
        upload &&
        account.storeVersion({
          ...upload,
          name: `records-copy-${device.installationId} 2.json`
        }),
      () => documents.setOnline(!isFaulty),
      () => (documents.shouldRefuse = () => isFaulty),
      () => (fakes.storage.shouldFailWrite = () => isFaulty),
      () => (fakes.clock.skewMilliseconds = pickItem(SKEWS_MILLISECONDS) ?? 0),
      () => fakes.device.backgroundEvents.emit(),
      () => device.relaunchApp()
    ]
    return pickItem(events)?.()
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = devices[getRandomInteger(devices.length)]
    if (getRandomInteger(2) === 0) await recordEdit(device, `step-${step}`)
    await runEvent(device)
    const delay = pickItem(DELAYS_MILLISECONDS)
    // Without a delay, the next step interleaves with the work in progress.
    if (delay) await jest.advanceTimersByTimeAsync(delay)
  }

  for (const { documents, fakes } of devices) {
    fakes.storage.shouldFailWrite = () => false
    documents.shouldRefuse = () => false
    documents.setOnline(true)
  }
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    devices.forEach(({ documents }) => documents.transferFiles())
    await jest.advanceTimersByTimeAsync(FINAL_ROUND_MILLISECONDS)
  }
  jest.clearAllTimers()

  return {
    confirmedWrites,
    statuses: devices.map((device) => device.state.syncStatus),
    storedRecordLists: await Promise.all(
      devices.map(async ({ fakes }) => listStoreRecords(await loadStore(fakes)))
    )
  }
}
