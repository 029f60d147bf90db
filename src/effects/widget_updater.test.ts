import { launchDevice } from '../../tests/support/reminder_device'
import {
  createDose,
  createTestServices,
  dog,
  flushPromises
} from '../../tests/support/test_device'
import { deletePet } from '../store/pet_actions'
import { updateSettings } from '../store/settings_actions'

/** Launches an unlocked app whose dog has 3 days left. */
async function launchUnlockedDevice() {
  const services = createTestServices([dog, createDose(27)])
  services.billing.status = 'owned'
  const device = await launchDevice([], services)
  return { ...device, widget: services.widget }
}

test('a refund locks the widget', async () => {
  const { services, widget } = await launchUnlockedDevice()
  services.billing.reportChange('revoked')
  await flushPromises()
  expect(widget.getVisibleSnapshot()?.state).toBe('locked')
})

test('a language switch translates the widget', async () => {
  const { store, widget } = await launchUnlockedDevice()
  await updateSettings(store, { language: 'fr' })
  await flushPromises()
  expect(widget.getVisibleSnapshot()?.title).toMatch(/^3\sjours$/)
})

test('a deleted pet leaves the widget', async () => {
  const { store, widget } = await launchUnlockedDevice()
  await deletePet(store, dog.id)
  await flushPromises()
  expect(JSON.stringify(widget.entries)).not.toContain('Biscuit')
})

test('after travel, the next entry starts at midnight in the new zone', async () => {
  const { services, widget, enterForeground } = await launchUnlockedDevice()
  services.clock.timeZone = 'America/Los_Angeles'
  await enterForeground()
  expect(widget.entries[1]?.timestamp).toBe(
    Date.parse('2027-01-11T00:00:00-08:00')
  )
})

test('a photo that sync delivers updates the widget', async () => {
  const { store, widget } = await launchUnlockedDevice()
  widget.entries = []
  store.setState({ photoRevision: 1 })
  await flushPromises()
  expect(widget.entries).not.toEqual([])
})

test('a failed update is reported until one succeeds', async () => {
  const { store, widget, enterForeground } = await launchUnlockedDevice()
  widget.shouldFailUpdates = true
  await enterForeground()
  expect(store.getState().hasWidgetFailure).toBe(true)

  widget.shouldFailUpdates = false
  await enterForeground()
  expect(store.getState().hasWidgetFailure).toBe(false)
})
