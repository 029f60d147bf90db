import { launchDevice } from '../../tests/support/reminder_device'
import { dog } from '../../tests/support/test_device'
import { updatePet } from '../store/pet_actions'

test('the date changes at local midnight', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:45-05:00'))
  const { store } = await launchDevice([dog])
  await jest.advanceTimersByTimeAsync(15_000)
  expect(store.getState().today).toBe('2027-01-11')
})

test('a replaced photo is deleted', async () => {
  const { store, services } = await launchDevice([
    { ...dog, photoAttachmentId: 'old' }
  ])
  services.photos.attachmentIds.add('old').add('new')
  await updatePet(store, dog.id, { photoAttachmentId: 'new' })
  expect([...services.photos.attachmentIds]).toEqual(['new'])
})
