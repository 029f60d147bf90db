import { screen } from '@testing-library/react-native'
import { createTreatment } from '../dev/sample_data/records'
import {
  enterText,
  openPet,
  pressButton,
  pressControl,
  renderApp
} from './support/render_app'
import { createDose, dog } from './support/test_device'

beforeEach(async () => {
  await renderApp([
    dog,
    createDose(5, { notes: 'Œil rouge' }),
    createDose(35, { lotNumber: '0A4417' }),
    createTreatment(dog.id, 'NexGard', '2026-12-01')
  ])
  await openPet()
  await pressButton('Search history')
})

test.each([
  ['note', 'oeil', 'Œil'],
  ['product', ' NEXG ', 'NexG'],
  ['lot number', 'a44', 'A44']
])(
  'a match in the %s is counted and highlighted',
  async (_field, query, expectedText) => {
    await enterText('Search history', query)

    expect(screen.getByText('1 of 3 treatments')).toBeVisible()
    expect(screen.getByTestId('search-match')).toHaveTextContent(expectedText)
  }
)

test('"With notes" hides the treatments without a note', async () => {
  await pressControl('radio', 'With notes')

  expect(screen.getByText('1 of 3 treatments')).toBeVisible()
  expect(screen.queryByText('NexGard')).toBeNull()
})

test('a query is literal text, not a pattern', async () => {
  await enterText('Search history', '.*')

  expect(screen.getByText('No results')).toBeVisible()
})

test('"Show all treatments" clears a search without results', async () => {
  await enterText('Search history', 'rash')

  await pressButton('Show all treatments')

  expect(screen.getByText('3 of 3 treatments')).toBeVisible()
})
