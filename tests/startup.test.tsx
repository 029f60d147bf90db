import { screen } from '@testing-library/react-native'
import { getPetKey } from '../src/store/record_storage'
import { createAppServices, launchApp, pressButton } from './support/render_app'
import { createDose, dog } from './support/test_device'
import { openNewForm } from './support/treatment_form'

async function launchWithFailedReads() {
  const services = createAppServices([dog, createDose(0)])
  services.storage.shouldFailRead = () => true
  const valuesBefore = new Map(services.storage.values)
  await launchApp(services)
  return { storage: services.storage, valuesBefore }
}

test('a failed load shows an error page and writes nothing', async () => {
  const { storage, valuesBefore } = await launchWithFailedReads()

  expect(screen.getByText('Your records didn’t open')).toBeVisible()
  expect(storage.values).toEqual(valuesBefore)
})

test('Retry opens the app once the read succeeds', async () => {
  const { storage } = await launchWithFailedReads()
  storage.shouldFailRead = () => false

  await pressButton('Retry')

  expect(screen.getByText('Biscuit')).toBeVisible()
})

test('a damaged pet is reported and the other pets load', async () => {
  const services = createAppServices([dog])
  services.storage.values.set(getPetKey('damaged'), '{"version":1,"rec')

  await launchApp(services)

  expect(screen.getByText(/^Some saved records couldn’t be read/)).toBeVisible()
  expect(screen.getByText('Biscuit')).toBeVisible()
})

test('a render error shows a page whose Retry returns to the pets', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const services = createAppServices([dog])
  services.DatePicker = () => {
    throw new Error('Injected render failure')
  }
  await launchApp(services)
  await openNewForm()
  await pressButton(/^Date given, /)
  expect(screen.getByText('Something went wrong')).toBeVisible()

  await pressButton('Retry')

  expect(screen.getByRole('tab', { name: 'Pets' })).toBeSelected()
  consoleError.mockRestore()
})
