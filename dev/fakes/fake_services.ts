import type { Services } from '../../src/services/services'
import { FakeClock } from './fake_clock'
import { FakeDevice } from './fake_device'
import { FakeNotifier } from './fake_notifier'
import { FakePhotos } from './fake_photos'
import { MemoryStorage } from './memory_storage'

export interface FakeServices extends Services {
  clock: FakeClock
  device: FakeDevice
  notifier: FakeNotifier
  photos: FakePhotos
  storage: MemoryStorage
}

export type NativeViews = Pick<Services, 'DatePicker'>

/** For callers that render nothing. */
const EMPTY_VIEWS: NativeViews = { DatePicker: () => null }

/** Returns the services of a fresh, free install. */
export function createFakeServices(views = EMPTY_VIEWS): FakeServices {
  const clock = new FakeClock()
  return {
    ...views,
    clock,
    device: new FakeDevice(),
    notifier: new FakeNotifier(clock),
    photos: new FakePhotos(),
    storage: new MemoryStorage()
  }
}
