import { launchDevice } from '../../tests/support/reminder_device'
import { createDose, dog } from '../../tests/support/test_device'
import { updatePet } from '../store/pet_actions'
import { updateSettings } from '../store/settings_actions'

test.each([
  'Rex',
  '{{date}}',
  '{{name}}',
  '$t(common.save)',
  '$&',
  "O'Malley <3"
])('the name %j stays literal after a rename', async (name) => {
  const device = await launchDevice([
    dog,
    createDose(0, { productNameSnapshot: name })
  ])
  await updatePet(device.store, dog.id, { name })
  expect(await device.listPending()).toMatchObject([
    {
      title: `${name}: heartworm dose due Feb 9`,
      body: `Last logged: ${name}, Jan 10`
    }
  ])
})

test('a language change translates the pending notification', async () => {
  const device = await launchDevice([dog, createDose(0)])
  await updateSettings(device.store, { language: 'fr' })
  expect((await device.listPending())[0]?.title).toContain(
    'ver du cœur le 9 févr.'
  )
})

test('a note never appears in a notification', async () => {
  const device = await launchDevice([dog, createDose(0, { notes: 'Itching' })])
  expect(JSON.stringify(await device.listPending())).not.toContain('Itching')
})
