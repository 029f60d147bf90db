import { act, screen } from '@testing-library/react-native'
import {
  advanceTime,
  chooseProduct,
  enterText,
  getButton,
  pressControl,
  openPet,
  pressButton,
  relaunchApp,
  renderApp
} from './support/render_app'
import { createDose, dog } from './support/test_device'
import { getNotesField, openDose, openNewForm } from './support/treatment_form'

describe('drafts', () => {
  test('a note typed for a new treatment survives termination', async () => {
    const services = await renderApp([dog, createDose(5)])
    await openNewForm()
    await enterText('Notes', 'Hid it in cheese')
    await advanceTime(500)

    await relaunchApp(services)
    await openNewForm()

    expect(getNotesField()).toHaveDisplayValue('Hid it in cheese')
    expect(screen.getByText('Your draft was restored.')).toBeVisible()
  })

  test('a draft is written at once when the app leaves the foreground', async () => {
    const services = await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', 'Red skin')
    act(() => services.device.backgroundEvents.emit())

    await relaunchApp(services)
    await openDose()

    expect(getNotesField()).toHaveDisplayValue('Red skin')
  })

  test('"Discard draft" returns to the stored note', async () => {
    const services = await renderApp([dog, createDose(5, { notes: 'Stored' })])
    await openDose()
    await enterText('Notes', 'Unsaved')
    await advanceTime(500)
    await relaunchApp(services)
    await openDose()

    await pressButton('Discard draft')

    expect(getNotesField()).toHaveDisplayValue('Stored')
  })

  test('a draft survives a failed save and a relaunch', async () => {
    const services = await renderApp([dog, createDose(5)])
    services.storage.shouldFailWrite = (key) => key.includes(dog.id)
    await openDose()
    await enterText('Notes', 'Red skin')
    await pressButton('Save')
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible()
    await advanceTime(500)

    await relaunchApp(services)
    await openDose()

    expect(getNotesField()).toHaveDisplayValue('Red skin')
  })

  test('a draft loses its dog product when the pet becomes a cat', async () => {
    const services = await renderApp([dog])
    await openNewForm()
    await chooseProduct('K9 Advantix II')
    await advanceTime(500)
    await relaunchApp(services)
    await openPet()
    await pressButton('Edit pet')
    await pressControl('radio', 'Cat')
    await pressButton('Save')

    await pressButton('Log treatment')

    expect(getButton('Product for Biscuit, Choose a product')).toBeVisible()
  })

  test('a saved form leaves no draft', async () => {
    await renderApp([dog, createDose(5)])
    await openNewForm()
    await enterText('Notes', 'Saved note')
    await pressButton('Save')

    await pressButton('Log treatment')

    expect(getNotesField()).toHaveDisplayValue('')
  })

  test('the form shows an error when its draft cannot be written', async () => {
    const { storage } = await renderApp([dog, createDose(5)])
    storage.shouldFailWrite = () => true
    await openDose()

    await enterText('Notes', 'Red skin')
    await advanceTime(500)

    expect(screen.getByText(/^Your draft can’t be kept/)).toBeVisible()
  })
})

describe('leaving the form', () => {
  test('the note is intact after going back and choosing "Keep editing"', async () => {
    await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', 'Red skin')

    await pressButton('Cancel')
    await pressButton('Keep editing')

    expect(getNotesField()).toHaveDisplayValue('Red skin')
  })

  test('"Discard" removes the draft', async () => {
    await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', 'Red skin')
    await pressButton('Cancel')
    await pressButton('Discard')

    await pressButton(/^Heartgard Plus, Jan 5/)

    expect(getNotesField()).toHaveDisplayValue('')
  })

  test('an unchanged form closes without a question', async () => {
    await renderApp([dog, createDose(5)])
    await openDose()

    await pressButton('Cancel')

    expect(screen.getByText('History')).toBeVisible()
  })
})
