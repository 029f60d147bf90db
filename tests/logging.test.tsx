import { act, screen } from '@testing-library/react-native'
import { createTreatment } from '../dev/sample_data/records'
import {
  advanceTime,
  chooseProduct,
  createAppServices,
  enterText,
  foregroundApp,
  getButton,
  launchApp,
  logTreatment,
  openPet,
  pressButton,
  pressControl,
  pressElement,
  queryButton,
  renderApp,
  waitForIdle
} from './support/render_app'
import {
  createDose,
  DAY_MILLISECONDS,
  dog,
  readStoredTreatments
} from './support/test_device'
import { openDose, openNewForm } from './support/treatment_form'

describe('the one-tap log', () => {
  test('two taps before the write resolves make one treatment', async () => {
    const services = await renderApp([dog, createDose(31)])
    const button = getButton('Log again today')

    pressElement(button)
    pressElement(button)
    await waitForIdle()

    expect(await readStoredTreatments(services)).toHaveLength(2)
  })

  test('it confirms with a haptic, the next due date and a disabled button', async () => {
    const { device } = await renderApp([dog, createDose(31)])

    await pressButton('Log again today')

    expect(device.hapticCount).toBe(1)
    expect(screen.getByText('Dose logged. Next due Feb 9')).toBeOnTheScreen()
    expect(getButton('Logged today')).toBeDisabled()
  })

  test('the card keeps its product while another product is also overdue', async () => {
    await renderApp([
      dog,
      createDose(40),
      createTreatment(dog.id, 'NexGard', '2026-12-05')
    ])
    await pressButton('Log again today')
    expect(queryButton('Log again today')).toBeNull()

    await advanceTime(10_000)

    expect(getButton('Log again today')).toHaveProp(
      'accessibilityHint',
      'NexGard for Biscuit'
    )
  })

  test('with VoiceOver on, Undo takes the focus and does not time out', async () => {
    const { screenReader } = await renderApp([dog, createDose(31)])
    screenReader.isOn = true

    await pressButton('Log again today')
    await advanceTime(30_000)

    expect(screenReader.focusCount).toBe(1)
    expect(getButton('Undo')).toBeOnTheScreen()
  })

  test('its snackbar closes with the page', async () => {
    await renderApp([dog, createDose(31)])
    await openPet()
    await pressButton('Log again today')

    await pressButton('Back')

    expect(queryButton('Undo')).toBeNull()
  })

  test('a Protected pet has no button on its card', async () => {
    await renderApp([dog, createDose(1)])

    expect(queryButton('Log again today')).toBeNull()
  })

  test('a failed write shows an error and logs nothing', async () => {
    const { storage } = await renderApp([dog, createDose(31)])
    storage.shouldFailWrite = () => true

    await pressButton('Log again today')

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByText('Overdue')).toBeVisible()
  })
})

describe('the form', () => {
  test('a second dose on one day is saved after a confirmation', async () => {
    const services = await renderApp([dog, createDose(0)])
    await openPet()
    await logTreatment('Heartgard Plus')

    await pressButton('Log second dose')

    expect(await readStoredTreatments(services)).toHaveLength(2)
  })

  test('Save works again after a notification interrupts that confirmation', async () => {
    const { notifier } = await renderApp([dog, createDose(0)])
    await openNewForm()
    await enterText('Notes', 'Second dose')
    await pressButton('Save')
    act(() => notifier.tapNotification('deleted-pet'))
    await waitForIdle()

    await pressButton('Keep editing')

    expect(getButton('Save')).toBeEnabled()
  })

  test('an untouched form that stays open for days follows today', async () => {
    const services = await renderApp([dog, createDose(20)])
    await openNewForm()
    jest.setSystemTime(Date.now() + 3 * DAY_MILLISECONDS)

    await foregroundApp(services)

    expect(getButton('Date given, Jan 13, 2027')).toBeVisible()
  })

  test('Save without a product explains and keeps the typed lot number', async () => {
    await renderApp([dog])
    await openNewForm()
    await enterText('Lot number', '007')

    await pressButton('Save')

    expect(screen.getByText('Choose the product you gave.')).toBeVisible()
    expect(screen.getByLabelText('Lot number')).toHaveDisplayValue('007')
  })

  test('a future date is refused at its field', async () => {
    await renderApp([dog])
    await openPet()

    await logTreatment('NexGard', '2027-01-11')

    expect(screen.getByText('The date can’t be in the future.')).toBeVisible()
  })

  test('the expiry date and the label note show before Save', async () => {
    await renderApp([dog])
    await openNewForm()

    await chooseProduct('K9 Advantix II')

    expect(screen.getByText('Protects until Feb 7, 2027')).toBeVisible()
    expect(screen.getByText(/^Toxic to cats/)).toBeVisible()
  })

  test('Undo restores a deleted treatment with its note', async () => {
    const services = await renderApp([dog, createDose(5, { notes: 'Fine' })])
    await openDose()
    await pressButton('Delete treatment')
    expect(screen.getByText('No treatments yet')).toBeVisible()

    await pressButton('Undo')

    expect(await readStoredTreatments(services)).toMatchObject([
      { notes: 'Fine' }
    ])
  })

  test('a custom product starts with the search text and can be logged', async () => {
    const services = await renderApp([dog])
    await openNewForm()
    await pressButton(/^Product for /)
    await enterText('Search products for dogs', ' Milbemax ')
    await pressButton('Custom product')
    await pressControl('checkbox', 'Heartworm')
    await enterText('Days of protection', '45')

    await pressButton('Use this product')
    await pressButton('Save')

    expect(await readStoredTreatments(services)).toMatchObject([
      {
        productNameSnapshot: 'Milbemax',
        coversSnapshot: ['heartworm'],
        protectionDaysSnapshot: 45
      }
    ])
  })

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'a picked date is unchanged after three saves in %s',
    async (timeZone) => {
      const services = createAppServices([dog])
      services.clock.timeZone = timeZone
      await launchApp(services)
      await openPet()
      await logTreatment('Heartgard Plus', '2027-01-05')

      for (let saveCount = 0; saveCount < 3; saveCount++) {
        await pressButton(/^Heartgard Plus, Jan 5, 2027/)
        expect(getButton('Date given, Jan 5, 2027')).toBeVisible()
        await enterText('Lot number', `00${saveCount}`)
        await pressButton('Save')
      }

      expect(await readStoredTreatments(services)).toMatchObject([
        { givenDate: '2027-01-05' }
      ])
    }
  )
})

describe('the status over time', () => {
  test('it changes at midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:00-05:00'))
    await renderApp([dog, createDose(30)])
    expect(screen.getByText('Biscuit is due today')).toBeVisible()

    await advanceTime(60_000)

    expect(screen.getByText('Biscuit is 1 day overdue')).toBeVisible()
  })

  test('it is current after a return to the foreground', async () => {
    const services = await renderApp([dog, createDose(20)])
    jest.setSystemTime(Date.now() + 8 * DAY_MILLISECONDS)

    await foregroundApp(services)

    expect(screen.getByText('Biscuit is due in 2 days')).toBeVisible()
  })
})
