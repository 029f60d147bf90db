import fc from 'fast-check'
import { unicodeTextArbitrary } from '../../tests/support/arbitraries'
import {
  createDose,
  createTestServices,
  DAY_MILLISECONDS,
  dog,
  loadStore,
  readStoredTreatments,
  TODAY
} from '../../tests/support/test_device'
import {
  getTreatmentFormValues,
  type TreatmentFormValues
} from '../domain/treatment_form'
import type { AppStore } from './app_store'
import {
  deleteTreatment,
  logTreatmentAgain,
  restoreTreatment,
  saveTreatment
} from './treatment_actions'

/** Its snapshot differs from the library, which gives 30 days. */
const dose = createDose(10, {
  notes: 'With food',
  lotNumber: '007',
  protectionDaysSnapshot: 25
})

async function loadDevice() {
  const services = createTestServices([dog, dose])
  return { services, store: await loadStore(services) }
}

function submitForm(
  store: AppStore,
  changes: Partial<TreatmentFormValues>,
  treatmentId = dose.id
) {
  const values = { ...getTreatmentFormValues(dose), ...changes }
  return saveTreatment(store, { petId: dog.id, treatmentId, values, changes })
}

describe('saveTreatment', () => {
  test('stores a second dose of one product on one day', async () => {
    const { services, store } = await loadDevice()
    await submitForm(store, {}, 'second')
    expect(await readStoredTreatments(services)).toHaveLength(2)
  })

  test('writes only the changed fields onto the latest record', async () => {
    const { services, store } = await loadDevice()
    await submitForm(store, { lotNumber: '008' })
    await submitForm(store, { notes: 'Itching' })
    expect(await readStoredTreatments(services)).toEqual([
      { ...dose, lotNumber: '008', notes: 'Itching', updatedAt: Date.now() + 1 }
    ])
  })

  test('writes nothing when only whitespace changed', async () => {
    const { services, store } = await loadDevice()
    const setItem = jest.spyOn(services.storage, 'setItem')
    await submitForm(store, { notes: 'With food ' })
    expect(setItem).not.toHaveBeenCalled()
  })

  test('replaces the snapshot when the product changes', async () => {
    const { services, store } = await loadDevice()
    const { product } = getTreatmentFormValues(
      createDose(0, { productId: 'p10' })
    )
    await submitForm(store, { product })
    expect(await readStoredTreatments(services)).toMatchObject([
      { productId: 'p10', protectionDaysSnapshot: 30 }
    ])
  })

  test('stores the form of a deleted treatment under a new id', async () => {
    const { services, store } = await loadDevice()
    await deleteTreatment(store, dog.id, dose.id)
    await submitForm(store, { notes: 'Kept' })
    expect(await readStoredTreatments(services)).toMatchObject([
      { notes: 'Kept', id: expect.not.stringContaining(dose.id) }
    ])
  })

  test('keeps any Unicode note across a relaunch, apart from trimming', async () => {
    await fc.assert(
      fc.asyncProperty(unicodeTextArbitrary, async (notes) => {
        const { services, store } = await loadDevice()
        await submitForm(store, { notes })
        const [stored] = await readStoredTreatments(services)
        expect(stored?.notes).toBe(notes.trim() || undefined)
      }),
      { examples: [['<b>½ dose</b>, "œil" & <2 h 🐶\nline 2'], [' ']] }
    )
  })

  test('leaves the state unchanged when the write fails', async () => {
    const { services, store } = await loadDevice()
    const state = store.getState()
    services.storage.shouldFailWrite = () => true
    await expect(submitForm(store, { notes: 'New' })).rejects.toThrow()
    expect(store.getState()).toBe(state)
  })
})

describe('logTreatmentAgain', () => {
  test('snapshots the current product, without lot or notes', async () => {
    const { store } = await loadDevice()
    const logged = await logTreatmentAgain(store, dog.id, dose.productId)
    expect(logged).toEqual({
      ...createDose(0),
      id: expect.any(String),
      createdAt: Date.now(),
      updatedAt: Date.now()
    })
  })

  test('reads the date at tap time', async () => {
    const { services, store } = await loadDevice()
    services.clock.skewMilliseconds = DAY_MILLISECONDS
    const logged = await logTreatmentAgain(store, dog.id, dose.productId)
    expect(logged?.givenDate).toBe('2027-01-11')
  })

  test('makes one record of two concurrent calls', async () => {
    const { services, store } = await loadDevice()
    await Promise.all(
      [1, 2].map(() => logTreatmentAgain(store, dog.id, dose.productId))
    )
    expect(await readStoredTreatments(services)).toMatchObject([
      { givenDate: TODAY },
      dose
    ])
  })

  test.each([
    ['productUnavailable', dog.id, 'p19'],
    ['petDeleted', 'absent', 'p09']
  ])('rejects with %s', async (code, petId, productId) => {
    const { store } = await loadDevice()
    await expect(
      logTreatmentAgain(store, petId, productId)
    ).rejects.toMatchObject({ code })
  })
})

test('deleteTreatment stores a tombstone without text', async () => {
  const { services, store } = await loadDevice()
  await deleteTreatment(store, dog.id, dose.id)
  expect([...services.storage.values.values()].join()).not.toMatch(
    /With food|"007"|Heartgard/
  )
})

test('restoreTreatment stores the note again, with a timestamp after the tombstone', async () => {
  const { services, store } = await loadDevice()
  await deleteTreatment(store, dog.id, dose.id)
  await restoreTreatment(store, dose)
  expect(await readStoredTreatments(services)).toEqual([
    { ...dose, updatedAt: Date.now() + 1 }
  ])
})
