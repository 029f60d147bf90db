import { act, render, screen, within } from '@testing-library/react-native'
import { View } from 'react-native'
import { App } from '../src/app'
import { serializeRecordFile } from '../src/domain/record_file'
import { getTreatmentFormValues } from '../src/domain/treatment_form'
import { createICloudSyncStore } from '../src/services/sync/icloud_sync_store'
import { deletePet } from '../src/store/pet_actions'
import {
  logTreatmentAgain,
  saveTreatment
} from '../src/store/treatment_actions'
import { launchICloudDevice, transferAllFiles } from './support/icloud_device'
import {
  createAppServices,
  pressElement,
  waitForIdle
} from './support/render_app'
import {
  SimulatedAccount,
  SimulatedDocuments
} from './support/simulated_icloud'
import {
  createDose,
  dog,
  listFireTimes,
  readStoredTreatments,
  TODAY
} from './support/test_device'

let account: SimulatedAccount

beforeEach(() => {
  account = new SimulatedAccount()
})

function createAppDevice(name: string, fakes = createAppServices()) {
  const documents = new SimulatedDocuments(account, name)
  const syncStore = createICloudSyncStore(documents, fakes.storage)
  const services = { ...fakes, syncStore }
  const getScreen = () => within(screen.getByTestId(name))
  return {
    documents,
    services,
    getScreen,
    element: (
      <View testID={name}>
        <App services={services} />
      </View>
    ),
    async pressButton(buttonName: string | RegExp) {
      pressElement(getScreen().getByRole('button', { name: buttonName }))
      await waitForIdle()
    }
  }
}

test('12. a dose logged offline saves, and appears on a second device after reconnecting', async () => {
  const phone = createAppDevice(
    'phone',
    createAppServices([dog, createDose(31)])
  )
  const tablet = createAppDevice('tablet')
  render(
    <>
      {phone.element}
      {tablet.element}
    </>
  )
  await waitForIdle()
  await act(() => transferAllFiles(phone, tablet))
  await phone.pressButton(/^Biscuit, /)
  await tablet.pressButton(/^Biscuit, /)

  act(() => phone.documents.setOnline(false))
  await phone.pressButton('Log again today')

  expect(await readStoredTreatments(phone.services)).toMatchObject([
    { givenDate: TODAY },
    {}
  ])

  // The tablet's last pull is an hour later than the dose's updatedAt.
  jest.setSystemTime(Date.now() + 3_600_000)
  act(() => tablet.services.device.foregroundEvents.emit())
  await act(() => transferAllFiles(phone, tablet))
  expect(tablet.getScreen().getByLabelText(/^Heartworm, Overdue/)).toBeVisible()

  act(() => phone.documents.setOnline(true))
  await act(() => transferAllFiles(phone, tablet))

  expect(
    tablet.getScreen().getByLabelText(/^Heartworm, Protected/)
  ).toBeVisible()
  expect(tablet.getScreen().getByText('Jan 10, 2027')).toBeVisible()
})

test('40 treatments pulled out of order and twice, one malformed, give 39', async () => {
  const doses = Array.from({ length: 40 }, (_, index) =>
    createDose((index * 17) % 40)
  )
  doses[20].givenDate = 'invalid-date'
  const phone = await launchICloudDevice(account, 'phone')

  for (const records of [doses, [dog, ...[...doses].reverse()]]) {
    account.storeFile('records-tablet-1.json', serializeRecordFile(records))
    await transferAllFiles(phone)
  }

  expect(await readStoredTreatments(phone.fakes)).toHaveLength(39)
  expect(phone.state.skippedCloudItemCount).toBe(1)
})

describe('with two synced devices', () => {
  const dose = createDose(25, { notes: 'With food' })

  async function launchDevices() {
    const phone = await launchICloudDevice(account, 'phone', [dog, dose])
    const tablet = await launchICloudDevice(account, 'tablet')
    await transferAllFiles(phone, tablet)
    return { phone, tablet }
  }

  test('logging again on day 25 on the other device moves the reminder from day 27 to day 52', async () => {
    const { phone, tablet } = await launchDevices()
    expect(await listFireTimes(phone.fakes)).toEqual(['2027-01-12T09:00:00'])

    await logTreatmentAgain(tablet.store, dog.id, dose.productId)
    await transferAllFiles(phone, tablet)

    expect(await listFireTimes(phone.fakes)).toEqual(['2027-02-06T09:00:00'])
  })

  test('special characters in a note arrive unchanged', async () => {
    const notes = '<b>½ dose</b>, "œil" & <2 h 🐶\nSecond line'
    const { phone, tablet } = await launchDevices()

    await saveTreatment(phone.store, {
      petId: dog.id,
      treatmentId: dose.id,
      values: getTreatmentFormValues(dose),
      changes: { notes }
    })
    await transferAllFiles(phone, tablet)

    expect(await readStoredTreatments(tablet.fakes)).toMatchObject([{ notes }])
  })

  test('no cloud file or storage key keeps the text of a deleted pet', async () => {
    const { phone, tablet } = await launchDevices()

    await deletePet(tablet.store, dog.id)
    await transferAllFiles(phone, tablet)

    const texts = [
      ...[...account.files.keys()].map((name) => account.readText(name)),
      ...phone.fakes.storage.values.values(),
      ...tablet.fakes.storage.values.values()
    ]
    expect(texts.join()).not.toMatch(/Biscuit|With food/)
  })
})
