import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import type { FakeServices } from '../../dev/fakes/fake_services'
import { storeUnlock } from '../../dev/sample_data/records'
import { App } from '../../src/app'
import type { DataRecord } from '../../src/domain/data_record'
import { IosDatePicker } from '../../src/services/date_picker/ios_date_picker'
import { IosPdfViewer } from '../../src/services/pdf/ios_pdf_viewer'
import { createTestServices } from './test_device'

type Name = string | RegExp

export function createAppServices(records: DataRecord[] = []) {
  return createTestServices(records, {
    DatePicker: IosDatePicker,
    PdfViewer: IosPdfViewer
  })
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

/** Lets promises, effects and list layout complete. */
export async function waitForIdle() {
  await advanceTime(20)
  await advanceTime(20)
}

export async function launchApp(services: FakeServices) {
  render(<App services={services} />)
  await waitForIdle()
  return services
}

export function renderApp(records: DataRecord[] = []) {
  return launchApp(createAppServices(records))
}

export function renderUnlockedApp(records: DataRecord[] = []) {
  const services = createAppServices(records)
  storeUnlock(services)
  return launchApp(services)
}

/** Terminates the app without a background event, and starts it again. */
export async function relaunchApp(services: FakeServices) {
  screen.unmount()
  jest.clearAllTimers()
  await launchApp(services)
}

export async function foregroundApp({ device }: FakeServices) {
  act(() => device.foregroundEvents.emit())
  await waitForIdle()
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name })
}

/** Presses without a position, as VoiceOver does, and does not wait. */
export function pressElement(element: ReactTestInstance) {
  fireEvent.press(element, { nativeEvent: {} })
}

export async function pressControl(role: string, name: Name) {
  pressElement(screen.getByRole(role, { name }))
  await waitForIdle()
}

export function pressButton(name: Name) {
  return pressControl('button', name)
}

export function openTab(name: string) {
  return pressControl('tab', name)
}

export function openPet(name = 'Biscuit') {
  return pressButton(new RegExp(`^${name}, `))
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await waitForIdle()
}

export async function chooseProduct(productName: string) {
  await pressButton(/^Product for /)
  await pressButton(new RegExp(`^${productName}, `))
}

/** Sends the event that the native picker sends for midnight UTC of `date`. */
export async function pickDate(date: string) {
  await pressButton(/^Date given, /)
  fireEvent(screen.getByLabelText('Date given'), 'change', {
    nativeEvent: { timestamp: Date.parse(date), utcOffset: 0 }
  })
  await waitForIdle()
}

/** Starts on Pet Detail. */
export async function logTreatment(productName: string, date?: string) {
  await pressButton('Log treatment')
  await chooseProduct(productName)
  if (date) await pickDate(date)
  await pressButton('Save')
}
