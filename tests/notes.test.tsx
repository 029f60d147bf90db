import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { createTreatment } from '../dev/sample_data/records'
import * as historySearch from '../src/domain/history_search'
import {
  advanceTime,
  chooseProduct,
  enterText,
  getButton,
  openPet,
  pressButton,
  queryButton,
  relaunchApp,
  renderApp,
  waitForIdle
} from './support/render_app'
import { createDose, dog, readStoredTreatments } from './support/test_device'
import { getNotesField, openDose, openNewForm } from './support/treatment_form'

const FAMILY_EMOJI = '👨‍👩‍👧‍👦'

afterEach(() => jest.restoreAllMocks())

describe('adding a note later', () => {
  test('a phrase is added to a dose just logged in three taps', async () => {
    const services = await renderApp([dog, createDose(31)])
    await pressButton('Log again today')

    await pressButton('Add note')
    await pressButton('With food')
    await pressButton('Save')

    const [treatment] = await readStoredTreatments(services)
    expect(treatment).toMatchObject({
      givenDate: '2027-01-10',
      notes: 'With food'
    })
  })

  test('"Add note" on a history row opens the form with the field focused', async () => {
    await renderApp([dog, createDose(5)])
    await openPet()

    await pressButton('Add note')

    expect(getNotesField()).toHaveProp('autoFocus', true)
  })

  test('editing only the note keeps the snapshot and the reminders', async () => {
    const dose = createDose(5, { protectionDaysSnapshot: 45 })
    const services = await renderApp([dog, dose])
    const pendingBefore = await services.notifier.listPendingNotifications()
    await openDose()

    await enterText('Notes', 'Fine')
    await pressButton('Save')
    await relaunchApp(services)

    expect(await readStoredTreatments(services)).toEqual([
      { ...dose, notes: 'Fine', updatedAt: expect.any(Number) }
    ])
    expect(await services.notifier.listPendingNotifications()).toEqual(
      pendingBefore
    )
  })

  test('"Add update" starts a new line with today’s date', async () => {
    await renderApp([dog, createDose(5, { notes: 'With food' })])
    await openDose()

    await pressButton('Add update')

    expect(getNotesField().props.value).toBe('With food\nJan 10, 2027: ')
  })

  test('a treatment of today has no "Add update"', async () => {
    await renderApp([dog, createDose(5)])

    await openNewForm()

    expect(queryButton('Add update')).toBeNull()
  })
})

describe('the last note', () => {
  test('the form shows it with its date', async () => {
    await renderApp([
      dog,
      createDose(5),
      createDose(35, { notes: 'Vomited once' })
    ])

    await openNewForm()

    expect(screen.getByText('Last time, Dec 6, 2026')).toBeVisible()
    expect(screen.getByText('Vomited once')).toBeVisible()
  })

  test('the form does not show the note of another product', async () => {
    await renderApp([dog, createDose(5, { notes: 'Vomited once' })])
    await openNewForm()

    await chooseProduct('NexGard')

    expect(screen.queryByText('Vomited once')).toBeNull()
  })

  test('the row with "Log again today" shows it when its own note is empty', async () => {
    await renderApp([
      dog,
      createDose(5),
      createDose(35, { notes: 'Vomited once' })
    ])

    await openPet()

    expect(screen.getByText('Last time, Dec 6, 2026')).toBeVisible()
  })
})

describe('phrases', () => {
  test('a chip leaves the cursor at the end', async () => {
    await renderApp([dog, createDose(5, { notes: 'Fine' })])
    await openDose()

    await pressButton('Vomited after…')

    const end = 'Fine. Vomited after '.length
    expect(getNotesField()).toHaveProp('selection', { start: end, end })
  })

  test('an open keyboard does not consume the first tap on a chip', async () => {
    await renderApp([dog, createDose(5)])

    await openDose()

    let scrollView = getButton('With food')
    while (scrollView.type !== ScrollView) scrollView = scrollView.parent
    expect(scrollView.props.keyboardShouldPersistTaps).toBe('handled')
  })

  test('a used chip is hidden', async () => {
    await renderApp([dog, createDose(5, { notes: 'Given WITH FOOD' })])

    await openDose()

    expect(queryButton('With food')).toBeNull()
  })

  test('"More" shows the remaining chips', async () => {
    await renderApp([dog, createDose(5)])
    await openDose()
    expect(queryButton('Bathed or swam')).toBeNull()

    await pressButton('More')

    expect(getButton('Bathed or swam')).toBeVisible()
  })

  test('a chip that would exceed the limit is disabled', async () => {
    await renderApp([dog, createDose(5, { notes: 'a'.repeat(495) })])

    await openDose()

    expect(getButton('With food')).toBeDisabled()
  })
})

describe('the limit', () => {
  test('499 letters and a family emoji count as 500 and save', async () => {
    const notes = 'a'.repeat(499) + FAMILY_EMOJI
    const services = await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', notes)
    expect(
      screen.getByText('500 / 500', { includeHiddenElements: true })
    ).toBeOnTheScreen()

    await pressButton('Save')

    expect(await readStoredTreatments(services)).toMatchObject([{ notes }])
  })

  test('one more letter stays in the field, and Save explains the limit', async () => {
    const notes = `${'a'.repeat(499)}${FAMILY_EMOJI}b`
    await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', notes)

    await pressButton('Save')

    expect(getNotesField()).toHaveDisplayValue(notes)
    expect(
      screen.getByText('A note can have up to 500 characters.')
    ).toBeVisible()
  })

  test('near the limit, the field shows the remaining count', async () => {
    await renderApp([dog, createDose(5)])
    await openDose()

    await enterText('Notes', 'a'.repeat(488))

    expect(screen.getByText('12 characters left')).toBeVisible()
  })

  test('VoiceOver announces the excess', async () => {
    const { screenReader } = await renderApp([dog, createDose(5)])
    await openDose()

    await enterText('Notes', 'a'.repeat(502))

    await advanceTime(500)

    expect(screenReader.announcements).toContain(
      'Remove 2 characters to save. Nothing has been cut.'
    )
  })
})

describe('notes in the history', () => {
  test('special characters and line breaks are unchanged after a relaunch', async () => {
    const notes = '<b>½ dose</b>, "œil" & <2 h 🐶\nSecond line'
    const services = await renderApp([dog, createDose(5)])
    await openDose()
    await enterText('Notes', notes)
    await pressButton('Save')

    await relaunchApp(services)
    await openPet()

    expect(
      screen.getByText(notes, { normalizer: (text) => text })
    ).toBeVisible()
  })

  test('VoiceOver reads the note with its row', async () => {
    await renderApp([dog, createDose(5, { lotNumber: '007', notes: 'Fine' })])

    await openPet()

    expect(
      getButton('Heartgard Plus, Jan 5, 2027, Lot 007, Note: Fine')
    ).toBeVisible()
  })

  test('typing a note does not render the history rows again', async () => {
    await renderApp([
      dog,
      createDose(5),
      createTreatment(dog.id, 'NexGard', '2027-01-02')
    ])
    await openDose()
    // Every history row calls this function when it renders.
    const splitByMatches = jest.spyOn(historySearch, 'splitByMatches')

    fireEvent.changeText(getNotesField(), 'Red skin')
    await advanceTime(500)
    await waitForIdle()

    expect(splitByMatches).not.toHaveBeenCalled()
    await pressButton('Save')
    expect(splitByMatches).toHaveBeenCalled()
  })
})
