import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  createAppServices,
  foregroundApp,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  waitForIdle
} from './support/render_app'
import { createDose, dog, listFireTimes } from './support/test_device'

const BANNER_TEXT = /^Reminders are off because/

async function launchWithDeniedPermission() {
  const services = createAppServices([dog, createDose(0)])
  services.notifier.permission = 'denied'
  return launchApp(services)
}

async function turnRemindersOff() {
  await openTab('Settings')
  fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false)
  await waitForIdle()
}

test('a denied permission shows a banner that links to the system settings', async () => {
  const { device } = await launchWithDeniedPermission()

  await pressButton('Open Settings')

  expect(screen.getByText(BANNER_TEXT)).toBeVisible()
  expect(device.settingsOpenCount).toBe(1)
})

test('the banner is hidden when the permission is granted in the system settings', async () => {
  const services = await launchWithDeniedPermission()
  services.notifier.permission = 'granted'

  await foregroundApp(services)

  expect(screen.queryByText(BANNER_TEXT)).toBeNull()
})

test('the banner is hidden when reminders are turned off', async () => {
  await launchWithDeniedPermission()

  await turnRemindersOff()

  expect(screen.queryByText(BANNER_TEXT)).toBeNull()
})

test('turning reminders off cancels them', async () => {
  const services = await renderApp([dog, createDose(0)])

  await turnRemindersOff()

  expect(await listFireTimes(services)).toEqual([])
})

test('tapping a notification opens its pet', async () => {
  const { notifier } = await renderApp([dog, createDose(0)])

  act(() => notifier.tapNotification(dog.id))
  await waitForIdle()

  expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeVisible()
})

test('a notification opens its pet from a cold start', async () => {
  const services = createAppServices([dog, createDose(0)])
  services.notifier.launchPetId = dog.id

  await launchApp(services)

  expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeVisible()
})

test('the notification of a deleted pet opens Pets', async () => {
  const { notifier } = await renderApp([dog])
  await openTab('Settings')

  act(() => notifier.tapNotification('deleted-pet'))
  await waitForIdle()

  expect(screen.getByRole('tab', { name: 'Pets' })).toBeSelected()
})
