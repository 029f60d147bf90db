import { act, screen } from '@testing-library/react-native'
import { createPet, createTreatment } from '../dev/sample_data/records'
import { getPetFormValues } from '../src/domain/pet'
import { addPet } from '../src/store/pet_actions'
import {
  advanceTime,
  createAppServices,
  foregroundApp,
  getButton,
  launchApp,
  openPet,
  pressButton,
  queryButton,
  relaunchApp,
  renderApp,
  renderUnlockedApp,
  waitForIdle
} from './support/render_app'
import {
  createTestServices,
  dog,
  loadStore,
  readStoredTreatments
} from './support/test_device'

const BUY = 'Buy for $4.99'
const SHEET_TITLE = 'Room for every pet'
const cat = createPet({
  id: 'miso',
  name: 'Miso',
  species: 'cat',
  createdAt: 2
})
const overdueCatDose = createTreatment(cat.id, 'Revolution Plus', '2026-12-01')

async function openSheet(billingOverrides = {}) {
  const services = createAppServices([dog])
  Object.assign(services.billing, billingOverrides)
  await launchApp(services)
  await pressButton('Add pet')
  return services
}

describe('the Unlock sheet', () => {
  test('the interrupted action continues after a purchase', async () => {
    await openSheet()

    await pressButton(BUY)
    await advanceTime(2000)

    expect(screen.getByText('New pet')).toBeVisible()
  })

  test('the transaction is finished once the unlock is stored', async () => {
    const { billing } = await openSheet()

    await pressButton(BUY)

    expect(billing.finishedTransactionIds.size).toBe(1)
  })

  test('a failed write unlocks the app and leaves the transaction unfinished', async () => {
    const { billing, storage } = await openSheet()
    storage.shouldFailWrite = () => true

    await pressButton(BUY)

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen()
    expect(billing.finishedTransactionIds.size).toBe(0)
  })

  test('a cancelled purchase changes nothing', async () => {
    await openSheet({ purchaseResult: 'cancelled' })
    await pressButton(BUY)

    await pressButton('Close')

    expect(screen.getByRole('tab', { name: 'Pets' })).toBeVisible()
  })

  test('Retry completes a failed purchase', async () => {
    const { billing } = await openSheet({ purchaseResult: 'failed' })
    await pressButton(BUY)
    billing.purchaseResult = 'purchased'

    await pressButton('Retry')

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen()
  })

  test('a pending purchase unlocks when it is approved', async () => {
    const { billing } = await openSheet({ purchaseResult: 'pending' })
    await pressButton(BUY)
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen()

    act(() => billing.reportChange('owned'))
    await waitForIdle()

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen()
  })

  test('Retry loads a price that was unavailable', async () => {
    const { billing } = await openSheet({ displayPrice: undefined })
    expect(getButton('Buy')).toBeDisabled()
    billing.displayPrice = '5,99 €'

    await pressButton('Retry')

    expect(getButton('Buy for 5,99 €')).toBeEnabled()
  })

  test('Restore without a purchase shows "No purchase found"', async () => {
    await openSheet()

    await pressButton('Restore purchase')

    expect(screen.getByText('No purchase found')).toBeOnTheScreen()
  })

  test.each(['cancelled', 'failed'])(
    'a %s restore does not claim that there is no purchase',
    async (restoreFailure) => {
      await openSheet({ restoreFailure })

      await pressButton('Restore purchase')

      expect(screen.queryByText('No purchase found')).toBeNull()
    }
  )

  test('it hides the page behind it from VoiceOver', async () => {
    await openSheet()

    expect(screen.queryByRole('tab')).toBeNull()
  })
})

describe('the entitlement', () => {
  test('a store error at launch keeps the unlock', async () => {
    const services = await renderUnlockedApp([dog])
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockRejectedValue(new Error('Offline'))
    await relaunchApp(services)

    await pressButton('Add pet')

    expect(screen.getByText('New pet')).toBeVisible()
  })

  test('a refund makes every pet but the oldest read-only', async () => {
    const services = await renderUnlockedApp([dog, cat])
    services.billing.status = 'revoked'

    await foregroundApp(services)

    expect(getButton(/Read-only/)).toHaveAccessibleName(/^Miso, /)
  })

  test('the store action refuses a second pet', async () => {
    const store = await loadStore(createTestServices([dog]))

    const result = addPet(store, cat.id, getPetFormValues(cat))

    await expect(result).rejects.toMatchObject({ code: 'locked' })
  })
})

describe('a read-only pet', () => {
  test.each(['Log treatment', 'Edit pet', 'Add note', 'Log again today'])(
    '"%s" opens the Unlock sheet',
    async (buttonName) => {
      await renderApp([dog, cat, overdueCatDose])
      await openPet('Miso')

      await pressButton(buttonName)

      expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen()
    }
  )

  test('its one-tap log completes after the purchase', async () => {
    const services = await renderApp([dog, cat, overdueCatDose])
    await pressButton('Log again today')

    await pressButton(BUY)
    await pressButton('Continue')

    expect(await readStoredTreatments(services, cat.id)).toHaveLength(2)
  })

  test('it can be deleted without a purchase', async () => {
    await renderApp([dog, cat])
    await openPet('Miso')

    await pressButton('Delete pet')
    await pressButton('Delete')

    expect(getButton(/^Biscuit, /)).toBeVisible()
    expect(queryButton(/^Miso, /)).toBeNull()
  })
})

describe('a tap on the widget', () => {
  test('the locked view opens the Unlock sheet', async () => {
    const { widget } = await renderApp([dog])

    act(() => widget.tapWidget({ target: 'unlock' }))
    await waitForIdle()

    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen()
  })

  test('a pet opens from a cold start', async () => {
    const services = createAppServices([dog])
    services.widget.launchLink = { target: 'pet', petId: dog.id }

    await launchApp(services)

    expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeVisible()
  })
})
