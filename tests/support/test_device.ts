import {
  createFakeServices,
  type NativeViews
} from '../../dev/fakes/fake_services'
import {
  createPet,
  createTreatment,
  storeRecords
} from '../../dev/sample_data/records'
import { addDays } from '../../src/domain/calendar_date'
import type { DataRecord } from '../../src/domain/data_record'
import type { Treatment } from '../../src/domain/treatment'
import { startEffects } from '../../src/effects/start_effects'
import type { Services } from '../../src/services/services'
import { createAppStore } from '../../src/store/app_store'
import { loadStoredData } from '../../src/store/load_actions'

/** Each test starts on this date, at 10:00 in New York. */
export const TODAY = '2027-01-10'
export const DAY_MILLISECONDS = 86_400_000
export const dog = createPet()

/** Returns a dose of a 30-day product for `dog` that covers heartworm only. */
export function createDose(daysAgo: number, fields?: Partial<Treatment>) {
  return createTreatment(
    dog.id,
    'Heartgard Plus',
    addDays(TODAY, -daysAgo),
    fields
  )
}

export function createTestServices(
  records: DataRecord[] = [],
  views?: Partial<NativeViews>
) {
  const services = createFakeServices(views)
  services.clock.timeZone = 'America/New_York'
  storeRecords(services.storage, records)
  return services
}

export async function loadStore(services: Services) {
  const store = createAppStore(services)
  await loadStoredData(store)
  return store
}

/** Runs every pending promise callback without advancing the time. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0)
}

/** Starts the app without its screens. */
export async function launchStore(services: Services) {
  const store = await loadStore(services)
  const stopEffects = startEffects(store)
  await flushPromises()
  return { store, stopEffects }
}

export async function listFireTimes({ notifier }: Services) {
  const requests = await notifier.listPendingNotifications()
  return requests.map((request) => request.fireAt)
}

/** Reads a pet's treatments as a relaunch would. */
export async function readStoredTreatments(services: Services, petId = dog.id) {
  const store = await loadStore(services)
  return store.getState().documents.get(petId)?.treatments ?? []
}

afterEach(() => jest.clearAllTimers())
