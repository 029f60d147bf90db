import {
  createDose,
  createTestServices,
  dog,
  loadStore
} from '../../tests/support/test_device'
import { getPetFormValues } from '../domain/pet'
import { addPet, deletePet, updatePet } from './pet_actions'
import { STORAGE_KEYS } from './record_storage'

const values = getPetFormValues(dog)

test('addPet trims the name and omits a blank breed', async () => {
  const services = createTestServices()
  await addPet(await loadStore(services), dog.id, {
    ...values,
    name: ' Biscuit ',
    breed: ' '
  })
  const { histories } = (await loadStore(services)).getState()
  expect(histories[0]?.pet).toStrictEqual({
    ...dog,
    createdAt: Date.now(),
    updatedAt: Date.now()
  })
})

test('addPet adds nothing when the write fails', async () => {
  const services = createTestServices()
  const store = await loadStore(services)
  services.storage.shouldFailWrite = () => true
  await expect(addPet(store, dog.id, values)).rejects.toThrow()
  expect(store.getState().histories).toEqual([])
})

test('addPet succeeds when only the index write fails, because a relaunch finds the pet', async () => {
  const services = createTestServices()
  const store = await loadStore(services)
  services.storage.shouldFailWrite = (key) => key === STORAGE_KEYS.petIndex
  await addPet(store, dog.id, values)
  expect((await loadStore(services)).getState().histories).toEqual(
    store.getState().histories
  )
})

test('updatePet writes only the changed fields onto the latest pet', async () => {
  const store = await loadStore(createTestServices([dog]))
  await Promise.all([
    updatePet(store, dog.id, { breed: 'Beagle' }),
    updatePet(store, dog.id, { name: 'Rex' })
  ])
  expect(store.getState().histories[0]?.pet).toMatchObject({
    name: 'Rex',
    breed: 'Beagle'
  })
})

test('updatePet writes nothing for unchanged values', async () => {
  const store = await loadStore(createTestServices([dog]))
  await updatePet(store, dog.id, values)
  expect(store.getState().histories[0]?.pet.updatedAt).toBe(dog.updatedAt)
})

test('deletePet stores no name, photo, note or lot', async () => {
  const services = createTestServices([
    { ...dog, photoAttachmentId: 'portrait' },
    createDose(1, { notes: 'Itching', lotNumber: 'L007' })
  ])
  await deletePet(await loadStore(services), dog.id)
  expect([...services.storage.values.values()].join()).not.toMatch(
    /Biscuit|portrait|Itching|L007/
  )
})
