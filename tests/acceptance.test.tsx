import { screen } from '@testing-library/react-native'
import { getPreviewedPdf } from './support/export_preview'
import {
  advanceTime,
  createAppServices,
  launchApp,
  logTreatment,
  openPet,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
  renderUnlockedApp
} from './support/render_app'
import {
  createDose,
  dog,
  listFireTimes,
  readStoredTreatments,
  TODAY
} from './support/test_device'

test('1. a fresh install shows the empty state on Pets and on Timeline', async () => {
  await renderApp()
  expect(screen.getByText('Add your first pet')).toBeVisible()

  await openTab('Timeline')

  expect(screen.getByText('No treatments yet')).toBeVisible()
})

test('2. "+" with one pet in the free version opens the Unlock sheet, not the editor', async () => {
  await renderApp([dog])

  await pressButton('Add pet')

  expect(screen.getByText('Room for every pet')).toBeOnTheScreen()
  expect(
    screen.queryByText('New pet', { includeHiddenElements: true })
  ).toBeNull()
})

test('3. a 30-day product given today is Protected until today + 30', async () => {
  await renderApp([dog])
  await openPet()

  await logTreatment('Heartgard Plus')

  expect(
    screen.getByLabelText(
      'Heartworm, Protected, Until Feb 9, 30 days left, Heartgard Plus'
    )
  ).toBeVisible()
})

test('4. a dose 31 days ago is Overdue, and Expiring Soon once edited to 28 days ago', async () => {
  await renderApp([dog])
  await openPet()
  await logTreatment('Heartgard Plus', '2026-12-10')
  expect(screen.getByLabelText(/^Heartworm, Overdue/)).toBeVisible()

  await pressButton('Heartgard Plus, Dec 10, 2026')
  await pickDate('2026-12-13')
  await pressButton('Save')

  expect(screen.getByLabelText(/^Heartworm, Expiring Soon/)).toBeVisible()
})

test('5. a 30-day product given today has a reminder on day 27 at 09:00', async () => {
  const services = await renderApp([dog])
  await openPet()

  await logTreatment('Heartgard Plus')

  expect(await listFireTimes(services)).toEqual(['2027-02-06T09:00:00'])
})

test('6. changing the lead days to 7 moves the reminder to day 23 at 09:00', async () => {
  const services = await renderApp([dog, createDose(0)])
  await openTab('Settings')

  for (let leadDays = 3; leadDays < 7; leadDays++)
    await pressButton('Increase days')

  expect(await listFireTimes(services)).toEqual(['2027-02-02T09:00:00'])
})

test('7. "Log again today" adds the same product today and updates the status', async () => {
  const services = await renderApp([dog, createDose(31)])
  await openPet()

  await pressButton('Log again today')

  expect(screen.getByLabelText(/^Heartworm, Protected/)).toBeVisible()
  expect(await readStoredTreatments(services)).toMatchObject([
    { givenDate: TODAY, productNameSnapshot: 'Heartgard Plus' },
    { givenDate: '2026-12-10' }
  ])
  await advanceTime(10_000)
  expect(screen.getByText('Jan 10, 2027')).toBeVisible()
})

test('8. the export shows the next due date and both rows, and Share sends that file', async () => {
  const services = await renderUnlockedApp([
    dog,
    createDose(5, { lotNumber: '0A4417', notes: 'With food' }),
    createDose(35, { lotNumber: '0A3902', notes: 'No reaction' })
  ])
  await openPet()

  await pressButton('Export')
  await pressButton('Share')

  const { uri, rows } = getPreviewedPdf(services)
  expect(rows).toEqual(
    expect.arrayContaining([
      ['Heartworm', 'Feb 4, 2027', 'Protected', 'Heartgard Plus'],
      ['Jan 5, 2027', 'Heartgard Plus', '0A4417', 'With food', 'Feb 4, 2027'],
      ['Dec 6, 2026', 'Heartgard Plus', '0A3902', 'No reaction', 'Jan 5, 2027']
    ])
  )
  expect(services.pdfExporter.sharedUris).toEqual([uri])
})

test('9. switching to French changes the labels without a restart', async () => {
  await renderApp([dog, createDose(28)])
  await openTab('Settings')

  await pressControl('radio', 'Français')

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeVisible()
  await openTab('Animaux')
  expect(screen.getByText('Biscuit : dose dans 2 jours')).toBeVisible()
  expect(screen.getByText('Expire bientôt')).toBeVisible()
  expect(screen.getByText('Prévu le 12 janv.')).toBeVisible()
})

test('10. deleting a pet removes its treatments and pending reminders', async () => {
  const services = await renderApp([dog, createDose(1)])
  expect(await listFireTimes(services)).toHaveLength(1)
  await openPet()
  await pressButton('Edit pet')

  await pressButton('Delete pet')
  await pressButton('Delete')

  expect(screen.getByText('Add your first pet')).toBeVisible()
  expect(await readStoredTreatments(services)).toEqual([])
  expect(await listFireTimes(services)).toEqual([])
})

test('11. Restore unlocks a new install of an owner who has bought', async () => {
  const services = createAppServices()
  services.billing.hasEarlierPurchase = true
  await launchApp(services)
  await openTab('Settings')
  await pressButton(/^Purchase, Free version/)

  await pressButton('Restore purchase')
  await pressButton('Continue')

  expect(screen.getByText('Unlocked. Thank you!')).toBeVisible()
})
