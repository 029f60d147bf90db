import { createPet } from '../../dev/sample_data/records'
import { launchDevice } from '../../tests/support/reminder_device'
import {
  createDose,
  createTestServices,
  dog,
  flushPromises
} from '../../tests/support/test_device'
import type { Services } from '../services/services'
import { deletePet, updatePet } from '../store/pet_actions'
import { updateSettings } from '../store/settings_actions'
import { deleteTreatment, logTreatmentAgain } from '../store/treatment_actions'

const PRODUCT_ID = createDose(0).productId

function failNextSchedule({ notifier }: Services) {
  jest
    .spyOn(notifier, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Injected failure'))
}

async function launchAfterDelivery() {
  const device = await launchDevice([dog, createDose(26)])
  await device.relaunchAfterDays(1)
  expect(await device.notifier.listDeliveredNotifications()).toHaveLength(1)
  return device
}

describe('catch-up', () => {
  test.each([
    [28, ['2027-01-11T09:00:00']],
    [30, ['2027-01-10T10:00:30']],
    [31, []]
  ])('a dose given %i days ago fires at %j', async (daysAgo, expected) => {
    const device = await launchDevice([dog, createDose(daysAgo)])
    expect((await device.listPending()).map(({ fireAt }) => fireAt)).toEqual(
      expected
    )
  })

  test('is not postponed by rescheduling', async () => {
    const device = await launchDevice([dog, createDose(30)])
    await jest.advanceTimersByTimeAsync(20_000)
    await device.relaunchAfterDays(0)
    expect(await device.listPending()).toMatchObject([
      { fireAt: '2027-01-10T10:00:30' }
    ])
  })
})

describe('a delivered reminder', () => {
  test('does not repeat on later launches', async () => {
    const device = await launchAfterDelivery()
    for (let day = 0; day < 4; day += 1) await device.relaunchAfterDays(1)
    expect(device.notifier.listDeliveries()).toHaveLength(1)
  })

  test('does not repeat after Undo', async () => {
    const device = await launchAfterDelivery()
    const logged = await logTreatmentAgain(device.store, dog.id, PRODUCT_ID)
    await flushPromises()
    await deleteTreatment(device.store, dog.id, logged?.id ?? '')
    expect(await device.listPending()).toEqual([])
  })

  test('does not repeat after its replacement failed to schedule', async () => {
    const device = await launchDevice([dog, createDose(26)])
    failNextSchedule(device.services)
    await updatePet(device.store, dog.id, { name: 'Rex' })
    await flushPromises()
    await device.relaunchAfterDays(1)
    await device.relaunchAfterDays(1)
    expect(device.notifier.listDeliveries()).toHaveLength(1)
  })

  test('is dismissed when a dose is logged', async () => {
    const { store, notifier } = await launchAfterDelivery()
    await logTreatmentAgain(store, dog.id, PRODUCT_ID)
    await flushPromises()
    expect(await notifier.listDeliveredNotifications()).toEqual([])
  })

  test('is dismissed when its pet is deleted', async () => {
    const { store, notifier } = await launchAfterDelivery()
    await deletePet(store, dog.id)
    await flushPromises()
    expect(await notifier.listDeliveredNotifications()).toEqual([])
  })
})

describe('the pending list', () => {
  test('holds the soonest 60 reminders', async () => {
    const records = Array.from({ length: 70 }, (_, index) => [
      createPet({ id: `pet-${index}` }),
      createDose(index < 10 ? 0 : 1, { petId: `pet-${index}` })
    ])
    const pending = await (await launchDevice(records.flat())).listPending()
    expect(pending.map(({ fireAt }) => fireAt)).toEqual(
      Array(60).fill('2027-02-05T09:00:00')
    )
  })

  test('has one sound for each pet and time', async () => {
    const device = await launchDevice([
      dog,
      createDose(0, { coversSnapshot: ['flea', 'tick'] }),
      createPet({ id: 'other' }),
      createDose(0, { petId: 'other' })
    ])
    expect(
      (await device.listPending()).map(({ hasSound }) => hasSound)
    ).toEqual([true, false, true])
  })

  test('is empty while reminders are off', async () => {
    const device = await launchDevice([dog, createDose(0)])
    await updateSettings(device.store, { remindersOn: false })
    expect(await device.listPending()).toEqual([])
  })

  test('is restored on foreground after it was emptied', async () => {
    const device = await launchDevice([dog, createDose(0)])
    await device.notifier.cancelAllNotifications()
    await device.enterForeground()
    expect(await device.listPending()).toHaveLength(1)
  })

  test('moves from day 27 to day 52 after a dose on day 25', async () => {
    const device = await launchDevice([dog, createDose(25)])
    await logTreatmentAgain(device.store, dog.id, PRODUCT_ID)
    expect(await device.listPending()).toMatchObject([
      { fireAt: '2027-02-06T09:00:00' }
    ])
  })

  test('drops an outdated reminder even if its replacement fails', async () => {
    const device = await launchDevice([dog, createDose(25)])
    failNextSchedule(device.services)
    await logTreatmentAgain(device.store, dog.id, PRODUCT_ID)
    expect(await device.listPending()).toEqual([])
  })

  test('keeps the other reminders when one fails, and reports the failure', async () => {
    const services = createTestServices([
      dog,
      createDose(0, { coversSnapshot: ['flea', 'tick'] })
    ])
    failNextSchedule(services)
    const device = await launchDevice([], services)
    expect(await device.listPending()).toHaveLength(1)
    expect(device.store.getState().hasReminderFailure).toBe(true)
  })
})

describe('permission', () => {
  function launchUndetermined(
    treatments = [createDose(0)],
    answer: 'granted' | 'denied' = 'granted'
  ) {
    const services = createTestServices([dog, ...treatments])
    services.notifier.permission = 'undetermined'
    services.notifier.permissionAnswer = answer
    return launchDevice([], services)
  }

  test('is not requested before a treatment exists', async () => {
    const { notifier } = await launchUndetermined([])
    expect(notifier.permission).toBe('undetermined')
  })

  test.each(['granted', 'denied'] as const)(
    'is requested once a treatment exists, and the answer %s is kept',
    async (answer) => {
      const { store } = await launchUndetermined([createDose(0)], answer)
      expect(store.getState().notificationPermission).toBe(answer)
    }
  )

  test('granted in system settings schedules reminders on foreground', async () => {
    const device = await launchUndetermined([createDose(0)], 'denied')
    device.notifier.permission = 'granted'
    await device.enterForeground()
    expect(await device.listPending()).toHaveLength(1)
  })
})

describe('in Paris', () => {
  function launchInParis(givenDate: string) {
    jest.setSystemTime(new Date(`${givenDate}T12:00:00Z`))
    const services = createTestServices([dog, createDose(0, { givenDate })])
    services.clock.timeZone = 'Europe/Paris'
    return launchDevice([], services)
  }

  test('a reminder on the DST day fires at 09:00 local', async () => {
    const { notifier } = await launchInParis('2027-03-01')
    jest.setSystemTime(new Date('2027-03-28T08:59:59+02:00'))
    expect(notifier.listDeliveries()).toHaveLength(0)
    jest.setSystemTime(new Date('2027-03-28T09:00:00+02:00'))
    expect(notifier.listDeliveries()).toHaveLength(1)
  })

  test('10 reconciliations on the DST day leave the same pending list', async () => {
    const device = await launchInParis('2027-03-01')
    const expected = await device.listPending()
    for (let index = 0; index < 10; index += 1) {
      jest.setSystemTime(Date.parse('2027-03-28T00:00:00Z') + index * 1_800_000)
      await device.enterForeground()
      expect(await device.listPending()).toEqual(expected)
    }
  })

  test('travel to Los Angeles keeps the dates and reschedules for 09:00 there', async () => {
    const device = await launchInParis('2027-06-01')
    device.services.clock.timeZone = 'America/Los_Angeles'
    await device.enterForeground()
    expect(await device.listPending()).toMatchObject([
      {
        dueDate: '2027-07-01',
        fireAt: '2027-06-28T09:00:00',
        timeZone: 'America/Los_Angeles'
      }
    ])
  })

  test('a reminder delivered before westward travel does not fire again', async () => {
    const device = await launchInParis('2027-06-01')
    jest.setSystemTime(new Date('2027-06-28T15:00:00+02:00'))
    expect(device.notifier.listDeliveries()).toHaveLength(1)
    device.services.clock.timeZone = 'America/Los_Angeles'
    await device.enterForeground()
    expect(await device.listPending()).toEqual([])
  })

  test('a change of leadDays from 3 to 7 leaves only the new time', async () => {
    const device = await launchInParis('2027-06-01')
    await updateSettings(device.store, { leadDays: 7 })
    expect(await device.listPending()).toMatchObject([
      { fireAt: '2027-06-24T09:00:00' }
    ])
  })
})
