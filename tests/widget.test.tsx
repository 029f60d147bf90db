import { screen } from '@testing-library/react-native'
import type { DataRecord } from '../src/domain/data_record'
import { createAppServices, launchApp, pressButton } from './support/render_app'
import {
  createDose,
  DAY_MILLISECONDS,
  dog,
  listFireTimes
} from './support/test_device'

function launchUnlockedApp(records: DataRecord[]) {
  const services = createAppServices(records)
  services.billing.status = 'owned'
  return launchApp(services)
}

test('3 days left becomes 1 day left after two days with the app closed', async () => {
  const { widget } = await launchUnlockedApp([dog, createDose(27)])
  expect(widget.getVisibleSnapshot()?.title).toBe('3 days left')

  screen.unmount()
  jest.setSystemTime(Date.now() + 2 * DAY_MILLISECONDS)

  expect(widget.getVisibleSnapshot()?.title).toBe('1 day left')
})

test('Undo after a one-tap log reverts the status, the reminders and the widget', async () => {
  const services = await launchUnlockedApp([dog, createDose(33)])
  const readOutputs = async () => ({
    isOverdue: screen.queryByText('Overdue') !== null,
    fireTimes: await listFireTimes(services),
    widgetTitle: services.widget.getVisibleSnapshot()?.title
  })
  await pressButton('Log again today')
  expect(await readOutputs()).toEqual({
    isOverdue: false,
    fireTimes: ['2027-02-06T09:00:00'],
    widgetTitle: '30 days left'
  })

  await pressButton('Undo')

  expect(await readOutputs()).toEqual({
    isOverdue: true,
    fireTimes: [],
    widgetTitle: '3 days late'
  })
})
