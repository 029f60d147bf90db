import type { DataRecord } from '../../src/domain/data_record'
import {
  createTestServices,
  DAY_MILLISECONDS,
  flushPromises,
  launchStore
} from './test_device'

/** Launches the app without its screens, with controls for its lifecycle. */
export async function launchDevice(
  records: DataRecord[],
  services = createTestServices(records)
) {
  let app = await launchStore(services)
  return {
    services,
    notifier: services.notifier,
    get store() {
      return app.store
    },
    async enterForeground() {
      services.device.foregroundEvents.emit()
      await flushPromises()
    },
    /** Terminates the app, and launches it `dayCount` days later. */
    async relaunchAfterDays(dayCount: number) {
      app.stopEffects()
      jest.setSystemTime(Date.now() + dayCount * DAY_MILLISECONDS)
      app = await launchStore(services)
    },
    /** Waits for the effects of earlier actions, then lists what is pending. */
    async listPending() {
      await flushPromises()
      return services.notifier.listPendingNotifications()
    }
  }
}
