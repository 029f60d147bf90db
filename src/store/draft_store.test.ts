import {
  createTestServices,
  dog,
  flushPromises,
  launchStore,
  loadStore
} from '../../tests/support/test_device'
import { deletePet } from './pet_actions'

const draft = {
  petId: dog.id,
  treatmentId: 'new',
  isNew: true,
  changes: { notes: 'Itching' }
}

async function startDraft() {
  const services = createTestServices([dog])
  const { store } = await launchStore(services)
  store.drafts.setDraft(draft)
  const readStoredDraft = async () =>
    (await loadStore(services)).drafts.findDraft(dog.id, undefined)
  return { services, store, readStoredDraft }
}

test('continuous typing does not postpone the write', async () => {
  const { store, readStoredDraft } = await startDraft()
  await jest.advanceTimersByTimeAsync(300)
  store.drafts.setDraft(draft)
  await jest.advanceTimersByTimeAsync(100)
  expect(await readStoredDraft()).toEqual(draft)
})

test('a draft is written when the app enters the background', async () => {
  const { services, readStoredDraft } = await startDraft()
  services.device.backgroundEvents.emit()
  expect(await readStoredDraft()).toEqual(draft)
})

test('a failed write is reported until the next flush succeeds', async () => {
  const { services, store } = await startDraft()
  services.storage.shouldFailWrite = () => true
  await store.drafts.flushDrafts()
  expect(store.getState().hasDraftFailure).toBe(true)
  services.storage.shouldFailWrite = () => false
  await store.drafts.flushDrafts()
  expect(store.getState().hasDraftFailure).toBe(false)
})

test('deleting the pet removes its draft from storage', async () => {
  const { services, store } = await startDraft()
  await store.drafts.flushDrafts()
  await deletePet(store, dog.id)
  await flushPromises()
  expect([...services.storage.values.values()].join()).not.toContain('Itching')
})
