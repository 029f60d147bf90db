import { createTestServices, loadStore } from '../../tests/support/test_device'
import { stepLeadDays, updateSettings } from './settings_actions'

test('unchanged defaults are not stored', async () => {
  const store = await loadStore(createTestServices())
  await updateSettings(store, { leadDays: 3 })
  expect(store.getState().householdRecords).toEqual([])
})

test('the language follows the device after another setting changes', async () => {
  const services = createTestServices()
  await updateSettings(await loadStore(services), { theme: 'dark' })
  services.device.language = 'fr'
  expect((await loadStore(services)).getState().settings).toMatchObject({
    theme: 'dark',
    language: 'fr'
  })
})

test.each([
  [[1, 1, 1], 6],
  [[-1, -1, -1], 1],
  [[20], 14]
])('the concurrent steps %j give leadDays %i', async (steps, expected) => {
  const store = await loadStore(createTestServices())
  await Promise.all(steps.map((step) => stepLeadDays(store, step)))
  expect(store.getState().settings.leadDays).toBe(expected)
})
