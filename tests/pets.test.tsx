import { screen } from '@testing-library/react-native'
import {
  enterText,
  getButton,
  openPet,
  pressButton,
  pressControl,
  pressElement,
  queryButton,
  relaunchApp,
  renderApp,
  waitForIdle
} from './support/render_app'
import { createDose, dog, loadStore } from './support/test_device'

function queryPhoto() {
  return screen.queryByTestId('pet-photo', { includeHiddenElements: true })
}

async function openEditor() {
  await openPet()
  await pressButton('Edit pet')
}

test('saving a new pet opens its detail page', async () => {
  await renderApp()
  await pressButton('Add a pet')
  await enterText('Name', '  Miso ')
  await pressControl('radio', 'Cat')
  await enterText('Breed', 'Siamese')

  await pressButton('Save')

  expect(screen.getByRole('heading', { name: 'Miso' })).toBeVisible()
  expect(screen.getByText('Cat · Siamese')).toBeVisible()
})

test('two taps on Save add one pet', async () => {
  const services = await renderApp()
  await pressButton('Add a pet')
  await enterText('Name', 'Rex')
  const button = getButton('Save')

  pressElement(button)
  pressElement(button)
  await waitForIdle()

  expect((await loadStore(services)).getState().histories).toHaveLength(1)
})

test.each([
  ['   ', 'Enter your pet’s name.'],
  ['a'.repeat(41), 'A name can have up to 40 characters.']
])(
  'the name "%s" is refused at its field and kept',
  async (name, expectedMessage) => {
    await renderApp()
    await pressButton('Add a pet')
    await enterText('Name', name)

    await pressButton('Save')

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(screen.getByLabelText('Name').props.value).toBe(name)
  }
)

test('a failed save shows an error and keeps the form', async () => {
  const { storage } = await renderApp()
  storage.shouldFailWrite = () => true
  await pressButton('Add a pet')
  await enterText('Name', 'Rex')

  await pressButton('Save')

  expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rex')
})

test('the delete confirmation names the pet and its treatment count', async () => {
  await renderApp([dog, createDose(1), createDose(31)])
  await openEditor()

  await pressButton('Delete pet')

  expect(screen.getByText('Delete Biscuit?')).toBeVisible()
  expect(screen.getByText(/deletes 2 treatments/)).toBeVisible()
})

test('changing the species keeps the history and removes "Log again today"', async () => {
  await renderApp([dog, createDose(5)])
  await openEditor()
  await pressControl('radio', 'Cat')

  await pressButton('Save')
  await pressButton('Change species')

  expect(getButton(/^Heartgard Plus, Jan 5/)).toBeVisible()
  expect(queryButton('Log again today')).toBeNull()
})

describe('photos', () => {
  test('a denied camera offers the system settings', async () => {
    const { photos, device } = await renderApp([dog])
    photos.isCameraDenied = true
    await openEditor()
    await pressButton('Take photo')

    await pressButton('Open Settings')

    expect(device.settingsOpenCount).toBe(1)
  })

  test('a photo resolves after the document directory moves', async () => {
    const services = await renderApp([dog])
    await openEditor()
    await pressButton('Choose photo')
    await pressButton('Save')

    services.photos.directoryUri = 'file:///moved'
    await relaunchApp(services)

    expect(queryPhoto()).toHaveProp('source', [
      { uri: 'file:///moved/photo-1.jpg' }
    ])
  })

  test('a removed photo stays removed after Save', async () => {
    const services = await renderApp([{ ...dog, photoAttachmentId: 'photo' }])
    await openEditor()

    await pressButton('Remove photo')
    await pressButton('Save')

    const [{ pet }] = (await loadStore(services)).getState().histories
    expect(pet.photoAttachmentId).toBeUndefined()
  })

  test('a missing file shows no photo', async () => {
    await renderApp([{ ...dog, photoAttachmentId: 'missing' }])

    expect(queryPhoto()).toBeNull()
  })

  test('the photo of a discarded form is deleted', async () => {
    const { photos } = await renderApp([dog])
    await openEditor()
    await pressButton('Choose photo')

    await pressButton('Cancel')
    await pressButton('Discard')

    expect(photos.attachmentIds.size).toBe(0)
  })
})
