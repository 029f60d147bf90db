import type { CalendarDate } from '../../src/domain/calendar_date'
import type { DataRecord } from '../../src/domain/data_record'
import type { FakeServices } from '../fakes/fake_services'

export interface Scenario {
  /** The default is the three pets of `createHousehold`. */
  createRecords?: (today: CalendarDate) => DataRecord[]
  /** The default is an install that has bought the unlock. */
  isLocked?: boolean
  /** Scripts the fakes after the records are stored. */
  configureServices?: (services: FakeServices, today: CalendarDate) => void
}

export function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Injected service failure'))
}

export function stallCall(): Promise<never> {
  return new Promise(() => undefined)
}
