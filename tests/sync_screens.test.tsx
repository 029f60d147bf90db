import { act, screen } from '@testing-library/react-native'
import type { FakeServices } from '../dev/fakes/fake_services'
import { createPet } from '../dev/sample_data/records'
import type { DataRecord } from '../src/domain/data_record'
import { createTreatmentTombstone } from '../src/domain/treatment'
import {
  advanceTime,
  enterText,
  openPet,
  openTab,
  pressButton,
  queryButton,
  relaunchApp,
  renderApp,
  waitForIdle
} from './support/render_app'
import { createDose, dog, readStoredTreatments } from './support/test_device'
import { getNotesField, openDose } from './support/treatment_form'

const dose = createDose(5, { notes: 'Vomited once' })

async function receiveRecord({ syncStore }: FakeServices, record: DataRecord) {
  act(() => syncStore.cloud.addRecords([{ ...record, updatedAt: Date.now() }]))
  await waitForIdle()
}

async function openSettingsWithStatus(status) {
  const services = await renderApp([dog])
  act(() => services.syncStore.setStatus(status))
  await openTab('Settings')
  return services
}

describe('the sync status in Settings', () => {
  test.each([
    ['off', "Sync off: sign in to the device's cloud account"],
    ['pending', 'Saved on this device, waiting for iCloud'],
    ['synced', 'Up to date'],
    ['storageFull', /^iCloud is full/],
    ['accountChanged', /^Paused, because/],
    ['failed', /^Couldn’t sync/]
  ])('%s has its own text', async (status, expectedText) => {
    await openSettingsWithStatus(status)

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  test('sync resumes after the owner agrees to the new account', async () => {
    await openSettingsWithStatus('accountChanged')

    await pressButton('Sync with this account')
    await pressButton('Start syncing')

    expect(screen.getByText('Up to date')).toBeVisible()
  })

  test('skipped cloud items are reported', async () => {
    const { syncStore } = await openSettingsWithStatus('synced')

    act(() => syncStore.setSkippedCount(2))
    await waitForIdle()

    expect(
      screen.getByText(/^2 items in iCloud couldn’t be read/)
    ).toBeVisible()
  })
})

describe('a replaced note', () => {
  async function openReplacedNote() {
    const services = await renderApp([dog, dose])
    await receiveRecord(services, { ...dose, notes: 'With food' })
    await openDose()
    return services
  }

  test('Restore keeps both texts', async () => {
    const services = await openReplacedNote()

    await pressButton('Restore')
    await pressButton('Save')

    expect(await readStoredTreatments(services)).toMatchObject([
      { notes: 'Vomited once\nWith food' }
    ])
  })

  test('Undo of a deletion keeps the offer', async () => {
    await openReplacedNote()
    await pressButton('Delete treatment')

    await pressButton('Undo')

    expect(
      screen.getByText(/^Another device replaced a note here/)
    ).toBeVisible()
  })

  test('Dismiss removes the offer', async () => {
    await openReplacedNote()

    await pressButton('Dismiss')

    expect(queryButton('Restore')).toBeNull()
  })
})

describe('an open form', () => {
  test('a remote edit does not alter it', async () => {
    const services = await renderApp([dog, dose])
    await openDose()

    await receiveRecord(services, { ...dose, notes: 'With food' })

    expect(getNotesField()).toHaveDisplayValue('Vomited once')
  })

  test('saving over a remote note keeps that note for restoring', async () => {
    const services = await renderApp([dog, dose])
    await openDose()
    await enterText('Notes', 'Vomited once, then fine')
    await receiveRecord(services, {
      ...dose,
      notes: 'Vomited once. Called the vet'
    })

    await pressButton('Save')
    await pressButton(/^Heartgard Plus, Jan 5/)

    expect(screen.getByText('Vomited once. Called the vet')).toBeVisible()
  })

  test('saving a draft over a later remote note keeps that note for restoring', async () => {
    const services = await renderApp([dog, dose])
    await openDose()
    await enterText('Notes', 'Vomited once, then fine')
    await advanceTime(500)
    await relaunchApp(services)
    await receiveRecord(services, {
      ...dose,
      notes: 'Vomited once. Called the vet'
    })
    await openDose()

    await pressButton('Save')
    await pressButton(/^Heartgard Plus, Jan 5/)

    expect(screen.getByText('Vomited once. Called the vet')).toBeVisible()
  })

  test('after a remote deletion it saves as a new treatment', async () => {
    const services = await renderApp([dog, dose])
    await openDose()
    await receiveRecord(services, createTreatmentTombstone(dose, 0))
    expect(
      screen.getByText(/^This treatment was deleted on another device/)
    ).toBeVisible()

    await pressButton('Save')

    const [saved] = await readStoredTreatments(services)
    expect(saved.notes).toBe('Vomited once')
    expect(saved.id).not.toBe(dose.id)
  })
})

test('an older pet that arrives on a locked device is the read-only one', async () => {
  const services = await renderApp([{ ...dog, createdAt: 5 }])

  await receiveRecord(
    services,
    createPet({ id: 'miso', name: 'Miso', species: 'cat' })
  )

  expect(queryButton(/Read-only/)).toHaveAccessibleName(/^Miso, /)
})

test('Pet Detail closes when another device deletes its pet', async () => {
  const services = await renderApp([dog])
  await openPet()

  await receiveRecord(services, {
    kind: 'pet',
    id: dog.id,
    updatedAt: 0,
    deleted: true
  })

  expect(screen.getByText('Add your first pet')).toBeVisible()
})
