import type { Services } from '../../src/services/services'
import { FakeBilling } from './fake_billing'
import { FakeClock } from './fake_clock'
import { FakeDevice } from './fake_device'
import { FakeNotifier } from './fake_notifier'
import { FakePdfExporter } from './fake_pdf_exporter'
import { FakePhotos } from './fake_photos'
import { FakeScreenReader } from './fake_screen_reader'
import { FakeSyncStore } from './fake_sync_store'
import { FakeWidget } from './fake_widget'
import { MemoryStorage } from './memory_storage'

export interface FakeServices extends Services {
  billing: FakeBilling
  clock: FakeClock
  device: FakeDevice
  notifier: FakeNotifier
  pdfExporter: FakePdfExporter
  photos: FakePhotos
  screenReader: FakeScreenReader
  storage: MemoryStorage
  syncStore: FakeSyncStore
  widget: FakeWidget
}

export type NativeViews = Pick<Services, 'DatePicker' | 'PdfViewer'>

/** For callers that render nothing. */
const EMPTY_VIEWS: NativeViews = {
  DatePicker: () => null,
  PdfViewer: () => null
}

/** Returns the services of a fresh, free install. */
export function createFakeServices(views?: Partial<NativeViews>): FakeServices {
  const clock = new FakeClock()
  return {
    ...EMPTY_VIEWS,
    ...views,
    billing: new FakeBilling(),
    clock,
    device: new FakeDevice(),
    notifier: new FakeNotifier(clock),
    pdfExporter: new FakePdfExporter(),
    photos: new FakePhotos(),
    screenReader: new FakeScreenReader(),
    storage: new MemoryStorage(),
    syncStore: new FakeSyncStore(),
    widget: new FakeWidget()
  }
}
