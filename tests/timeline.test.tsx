import { screen } from '@testing-library/react-native'
import { createTreatment } from '../dev/sample_data/records'
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp
} from './support/render_app'
import { createDose, dog } from './support/test_device'

function queryShapes(testId: string) {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true })
}

test('the rows of a pet are ordered soonest due first', async () => {
  await renderApp([
    dog,
    createDose(28),
    createTreatment(dog.id, 'NexGard', '2027-01-05')
  ])

  await openTab('Timeline')

  const rows = screen.getAllByRole('button', {
    name: /^Biscuit, (Flea|Tick|Heartworm),/
  })
  expect(
    rows.map((row) => row.props.accessibilityLabel.split(', ')[1])
  ).toEqual(['Heartworm', 'Flea', 'Tick'])
})

test('a row opens Pet Detail', async () => {
  await renderApp([dog, createDose(5)])
  await openTab('Timeline')

  await pressButton(/^Biscuit, Heartworm, Protected/)

  expect(screen.getByText('History')).toBeVisible()
})

test('the now line moves each minute', async () => {
  await renderApp([dog, createDose(5)])
  await openTab('Timeline')
  const getNowPercent = () => parseFloat(queryShapes('now-line')[0].props.x1)
  const initialPercent = getNowPercent()

  await advanceTime(60_000)

  expect(getNowPercent()).toBeGreaterThan(initialPercent)
})

test('a dose a year overdue has a marker and its date instead of a bar', async () => {
  await renderApp([dog, createDose(395)])

  await openTab('Timeline')

  expect(queryShapes('current-bar')).toEqual([])
  expect(queryShapes('earlier-marker')).toHaveLength(1)
  expect(screen.getByText('Was due Jan 10, 2026')).toBeVisible()
})

test('only the earlier doses on the axis are drawn', async () => {
  await renderApp([dog, createDose(5), createDose(40), createDose(200)])

  await openTab('Timeline')

  expect(queryShapes('earlier-bar')).toHaveLength(1)
})

test('a 365-day product is marked as cut off at the right edge', async () => {
  await renderApp([dog, createTreatment(dog.id, 'ProHeart 12', '2027-01-05')])

  await openTab('Timeline')

  expect(queryShapes('later-marker')).toHaveLength(1)
})
