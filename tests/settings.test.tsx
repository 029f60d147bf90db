import { screen } from '@testing-library/react-native'
import {
  createAppServices,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp
} from './support/render_app'

test('the language follows the device until the owner chooses one', async () => {
  const services = createAppServices()
  services.device.language = 'fr'

  await launchApp(services)

  expect(screen.getByText('Ajoutez votre premier animal')).toBeVisible()
})

test('the theme also applies to system controls', async () => {
  const { device } = await renderApp()
  await openTab('Settings')

  await pressControl('radio', 'Dark')

  expect(device.nativeTheme).toBe('dark')
})

test('the lead days stop at 1', async () => {
  await renderApp()
  await openTab('Settings')

  await pressButton('Decrease days')
  await pressButton('Decrease days')

  expect(getButton('Decrease days')).toBeDisabled()
})

test('a setting that cannot be saved is reported and stays unchanged', async () => {
  const { storage } = await renderApp()
  storage.shouldFailWrite = () => true
  await openTab('Settings')

  await pressControl('radio', 'Dark')

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked()
})

test('About states the privacy promise and that the label and the vet come first', async () => {
  await renderApp()
  await openTab('Settings')

  await pressButton(/^About Pawrasol, Version/)

  expect(screen.getByText('Your records stay yours')).toBeVisible()
  expect(screen.getByText('The label and your vet come first')).toBeVisible()
})
