import { screen } from '@testing-library/react-native'
import { storeUnlock } from '../dev/sample_data/records'
import {
  advanceTime,
  createAppServices,
  launchApp,
  openPet,
  openTab,
  pressButton
} from './support/render_app'
import {
  createDose,
  dog,
  listFireTimes,
  readStoredTreatments
} from './support/test_device'

function rejectCalls(services, call: string) {
  const [serviceName, methodName] = call.split('.')
  return jest
    .spyOn(services[serviceName], methodName)
    .mockRejectedValue(new Error(`Injected failure of ${call}`))
}

/** The dog is Expiring Soon, and its reminder is pending for tomorrow. */
async function launchWithReminders() {
  const services = createAppServices([dog, createDose(28)])
  storeUnlock(services)
  await launchApp(services)
  return services
}

describe('a rejection during a one-tap log', () => {
  test.each([
    ['notifier.getPermission', 'Your reminders couldn’t be updated.'],
    [
      'notifier.listPendingNotifications',
      'Your reminders couldn’t be updated.'
    ],
    ['notifier.cancelNotification', 'Your reminders couldn’t be updated.'],
    ['notifier.scheduleNotification', 'Your reminders couldn’t be updated.'],
    [
      'notifier.listDeliveredNotifications',
      'Your reminders couldn’t be updated.'
    ],
    ['widget.updateTimeline', 'The widget couldn’t be updated.'],
    ['device.playSuccessHaptic', 'Dose logged. Next due Feb 9']
  ])('of %s keeps the dose and shows "%s"', async (call, expectedMessage) => {
    const services = await launchWithReminders()
    rejectCalls(services, call)

    await pressButton('Log again today')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(await readStoredTreatments(services)).toHaveLength(2)
  })

  test('of notifier.dismissNotification is reported', async () => {
    const services = await launchWithReminders()
    jest.setSystemTime(new Date('2027-01-11T10:00:00-05:00'))
    rejectCalls(services, 'notifier.dismissNotification')

    await pressButton('Log again today')

    expect(
      screen.getByText('Your reminders couldn’t be updated.')
    ).toBeVisible()
  })

  test('Retry schedules the reminder that failed', async () => {
    const services = await launchWithReminders()
    const rejection = rejectCalls(services, 'notifier.scheduleNotification')
    await pressButton('Log again today')
    rejection.mockRestore()

    await pressButton('Retry')

    expect(await listFireTimes(services)).toEqual(['2027-02-06T09:00:00'])
  })
})

describe('a rejection at launch', () => {
  test.each([
    ['notifier.requestPermission', 'undetermined'],
    ['notifier.cancelAllNotifications', 'denied']
  ])('of %s is reported', async (call, permission) => {
    const services = createAppServices([dog, createDose(1)])
    services.notifier.permission = permission
    rejectCalls(services, call)

    await launchApp(services)

    expect(
      screen.getByText('Your reminders couldn’t be updated.')
    ).toBeVisible()
  })

  test.each(['syncStore.pullRecordsSince', 'syncStore.pullPhoto'])(
    'of %s is reported in Settings',
    async (call) => {
      const services = createAppServices([
        { ...dog, photoAttachmentId: 'remote' }
      ])
      rejectCalls(services, call)
      await launchApp(services)

      await openTab('Settings')

      expect(screen.getByText(/^Couldn’t sync/)).toBeVisible()
    }
  )

  test('of storage.getAllKeys shows the error page', async () => {
    const services = createAppServices([dog])
    rejectCalls(services, 'storage.getAllKeys')

    await launchApp(services)

    expect(screen.getByText('Your records didn’t open')).toBeVisible()
  })
})

describe('a rejection in the Unlock sheet', () => {
  test.each([
    [
      'billing.purchaseProduct',
      'Buy for $4.99',
      'The App Store couldn’t complete that.'
    ],
    [
      'billing.getEntitlement',
      'Buy for $4.99',
      'The App Store couldn’t complete that.'
    ],
    [
      'billing.restorePurchase',
      'Restore purchase',
      'The App Store couldn’t complete that.'
    ],
    ['billing.finishTransaction', 'Buy for $4.99', 'Unlocked. Thank you!']
  ])(
    'of %s after "%s" shows "%s"',
    async (call, buttonName, expectedMessage) => {
      rejectCalls(await launchApp(createAppServices([dog])), call)
      await pressButton('Add pet')

      await pressButton(buttonName)

      expect(screen.getByText(expectedMessage)).toBeVisible()
    }
  )
})

describe('a rejection in the pet editor', () => {
  async function openEditor(call: string) {
    const services = await launchApp(
      createAppServices([{ ...dog, photoAttachmentId: 'old' }])
    )
    services.photos.isCameraDenied = true
    rejectCalls(services, call)
    await openPet()
    await pressButton('Edit pet')
  }

  test('of photos.pickPhoto is reported', async () => {
    await openEditor('photos.pickPhoto')

    await pressButton('Choose photo')

    expect(screen.getByText(/^That photo couldn’t be added/)).toBeVisible()
  })

  test('of device.openSystemSettings says where to go', async () => {
    await openEditor('device.openSystemSettings')
    await pressButton('Take photo')

    await pressButton('Open Settings')

    expect(screen.getByText(/^Settings didn’t open/)).toBeOnTheScreen()
  })

  test('of photos.deletePhoto does not stop a deletion', async () => {
    await openEditor('photos.deletePhoto')
    await pressButton('Delete pet')

    await pressButton('Delete')
    await advanceTime(1000)

    expect(screen.getByText('Add your first pet')).toBeVisible()
  })
})
