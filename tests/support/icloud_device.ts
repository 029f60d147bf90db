import type { DataRecord } from '../../src/domain/data_record'
import { startEffects } from '../../src/effects/start_effects'
import { createICloudSyncStore } from '../../src/services/sync/icloud_sync_store'
import { UPLOAD_DELAY_MILLISECONDS } from '../../src/services/sync/sync_delays'
import { SimulatedDocuments, type SimulatedAccount } from './simulated_icloud'
import { createTestServices, flushPromises, loadStore } from './test_device'

const TRANSFER_ROUND_COUNT = 8

/** Runs the network and the timers until every change has reached every device. */
export async function transferAllFiles(
  ...devices: { documents: SimulatedDocuments }[]
) {
  for (let round = 0; round < TRANSFER_ROUND_COUNT; round += 1) {
    devices.forEach(({ documents }) => documents.transferFiles())
    await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MILLISECONDS)
  }
}

/**
 * Returns `target` as one process sees it. After termination its calls have no
 * effect and never settle.
 */
function bindToProcess<Target extends object>(
  target: Target,
  process: { isTerminated: boolean }
): Target {
  return new Proxy(target, {
    get:
      (_target, name) =>
      (...parameters: unknown[]) =>
        process.isTerminated
          ? new Promise(() => undefined)
          : Reflect.apply(
              target[name as keyof Target] as () => unknown,
              target,
              parameters
            )
  })
}

/** Launches the app without its screens, on the real `SyncStore`. */
export async function launchICloudDevice(
  account: SimulatedAccount | undefined,
  installationId: string,
  records: DataRecord[] = [],
  startAppEffects = startEffects
) {
  const fakes = createTestServices(records)
  const documents = new SimulatedDocuments(account, installationId)

  async function launchProcess() {
    const process = { isTerminated: false }
    const storage = bindToProcess(fakes.storage, process)
    const syncStore = createICloudSyncStore(
      bindToProcess(documents, process),
      storage
    )
    const store = await loadStore({ ...fakes, storage, syncStore })
    const stopEffects = startAppEffects(store)
    await flushPromises()
    return { process, store, stopEffects }
  }

  let app = await launchProcess()
  return {
    installationId,
    fakes,
    documents,
    get store() {
      return app.store
    },
    get state() {
      return app.store.getState()
    },
    /** Terminates the app without a background event, and starts it again. */
    async relaunchApp() {
      app.process.isTerminated = true
      app.stopEffects()
      app = await launchProcess()
    }
  }
}

export type ICloudDevice = Awaited<ReturnType<typeof launchICloudDevice>>
