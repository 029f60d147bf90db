import { FakeClock } from '../../../dev/fakes/fake_clock'
import { FakeNotifier } from '../../../dev/fakes/fake_notifier'
import * as simulation from '../../../tests/support/simulated_notifications'
import { createIosNotifier } from './ios_notifier'
import type {
  NotificationPermission,
  NotificationRequest,
  Notifier
} from './notifier'

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/simulated_notifications')
)

const clock = new FakeClock()
clock.timeZone = 'UTC'

const request: NotificationRequest = {
  id: 'biscuit:flea',
  petId: 'biscuit',
  dueDate: '2027-02-09',
  fireAt: '2027-02-06T09:00:00',
  timeZone: 'UTC',
  title: 'Title',
  body: 'Body',
  hasSound: false
}

function createFake(permission: NotificationPermission): Notifier {
  return Object.assign(new FakeNotifier(clock), { permission })
}

function createSimulated(permission: NotificationPermission): Notifier {
  simulation.resetSimulation(permission)
  return createIosNotifier(clock)
}

beforeEach(() => jest.clearAllMocks())

describe.each([
  ['FakeNotifier', createFake],
  ['createIosNotifier', createSimulated]
])('the Notifier contract of %s', (_name, createNotifier) => {
  async function createWithRequest(fireAt = request.fireAt) {
    const notifier = createNotifier('granted')
    await notifier.scheduleNotification({ ...request, fireAt })
    return notifier
  }

  test('a request replaces the pending one with its id, and reads back unchanged', async () => {
    const notifier = await createWithRequest('2027-03-01T09:00:00')
    await notifier.scheduleNotification(request)
    expect(await notifier.listPendingNotifications()).toEqual([request])
  })

  test.each(['denied', 'undetermined'] as const)(
    'nothing is scheduled while permission is %s',
    async (permission) => {
      const notifier = createNotifier(permission)
      expect(await notifier.scheduleNotification(request)).toBe('denied')
      expect(await notifier.listPendingNotifications()).toEqual([])
    }
  )

  test.each([
    ['undetermined', 'granted'],
    ['denied', 'denied']
  ] as const)(
    'a request changes permission from %s to %s',
    async (permission, expected) => {
      expect(await createNotifier(permission).requestPermission()).toBe(
        expected
      )
    }
  )

  test.each(['cancelNotification', 'cancelAllNotifications'] as const)(
    '%s removes the pending request',
    async (method) => {
      const notifier = await createWithRequest()
      await notifier[method](request.id)
      expect(await notifier.listPendingNotifications()).toEqual([])
    }
  )

  test.each([request.fireAt, '2027-01-10T15:00:30'])(
    'a request for %s is delivered at that time',
    async (fireAt) => {
      const notifier = await createWithRequest(fireAt)
      jest.setSystemTime(Date.parse(`${fireAt}Z`) - 1000)
      expect(await notifier.listDeliveredNotifications()).toEqual([])
      jest.advanceTimersByTime(1000)
      expect(await notifier.listDeliveredNotifications()).toEqual([
        { ...request, fireAt }
      ])
    }
  )

  test('dismissNotification removes a delivered notification', async () => {
    const notifier = await createWithRequest()
    jest.setSystemTime(new Date(request.dueDate))
    expect(await notifier.listDeliveredNotifications()).toHaveLength(1)
    await notifier.dismissNotification(request.id)
    expect(await notifier.listDeliveredNotifications()).toEqual([])
  })
})

describe('createIosNotifier', () => {
  const response = {
    notification: { request: { content: { data: { petId: 'biscuit' } } } }
  }

  test.each([
    [
      request.fireAt,
      { type: 'calendar', year: 2027, month: 2, day: 6, hour: 9, minute: 0 }
    ],
    ['2027-01-10T15:00:30', { type: 'timeInterval', seconds: 30 }],
    ['2027-01-10T14:59:59', { type: 'timeInterval', seconds: 1 }]
  ])('passes %s as the trigger %j', async (fireAt, trigger) => {
    await createSimulated('granted').scheduleNotification({
      ...request,
      fireAt
    })
    expect(simulation.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: request.id,
      content: expect.objectContaining({ sound: false }),
      trigger
    })
  })

  test('rejects when scheduling fails', async () => {
    simulation.scheduleNotificationAsync.mockRejectedValueOnce(
      new Error('Injected failure')
    )
    await expect(
      createSimulated('granted').scheduleNotification(request)
    ).rejects.toThrow('Injected failure')
  })

  test('shows a notification in the foreground', async () => {
    createSimulated('granted')
    const [handler] = simulation.setNotificationHandler.mock.lastCall
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true
    })
  })

  test('reports and clears the tap that launched the app', () => {
    const listener = jest.fn()
    simulation.getLastNotificationResponse.mockReturnValueOnce(response)
    createSimulated('granted').onNotificationTap(listener)
    expect(listener.mock.calls).toEqual([['biscuit']])
    expect(simulation.clearLastNotificationResponse).toHaveBeenCalled()
  })

  test('reports a tap while the app runs', () => {
    const listener = jest.fn()
    createSimulated('granted').onNotificationTap(listener)
    simulation.addNotificationResponseReceivedListener.mock.lastCall[0](
      response
    )
    expect(listener.mock.calls).toEqual([['biscuit']])
  })
})
