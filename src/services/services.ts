import type { ComponentType } from 'react'
import type { Billing } from './billing/billing'
import type { Clock } from './clock/clock'
import type { DatePickerProps } from './date_picker/date_picker'
import type { Device } from './device/device'
import type { Notifier } from './notifier/notifier'
import type { PdfExporter, PdfViewerProps } from './pdf/pdf_exporter'
import type { Photos } from './photos/photos'
import type { ScreenReader } from './screen_reader/screen_reader'
import type { KeyValueStorage } from './storage/storage'
import type { SyncStore } from './sync/sync_store'
import type { Widget } from './widget/widget'

/** Every outside dependency. The entry point decides the implementations. */
export interface Services {
  billing: Billing
  clock: Clock
  device: Device
  notifier: Notifier
  pdfExporter: PdfExporter
  photos: Photos
  screenReader: ScreenReader
  storage: KeyValueStorage
  syncStore: SyncStore
  widget: Widget
  DatePicker: ComponentType<DatePickerProps>
  PdfViewer: ComponentType<PdfViewerProps>
}
