import type { Draft } from '../../src/domain/draft'
import { serializeRecordFile } from '../../src/domain/record_file'
import { createProductSnapshot } from '../../src/domain/treatment'
import { BUILT_IN_PRODUCTS } from '../../src/domain/product'
import { getPetKey, STORAGE_KEYS } from '../../src/store/record_storage'
import { generateDataset } from '../sample_data/generated_dataset'
import {
  createExtremes,
  createHousehold,
  createNova
} from '../sample_data/household'
import { createPet } from '../sample_data/records'
import { rejectCall, type Scenario } from './scenario'

export const DATA_SCENARIOS: Record<string, Scenario> = {
  household: { createRecords: createHousehold },
  empty: { createRecords: () => [] },
  new_pet: { createRecords: () => [createPet()] },
  all_protected: { createRecords: createNova },
  extremes: { createRecords: createExtremes },
  large_dataset: {
    createRecords: (today) =>
      generateDataset({ today, petCount: 10, treatmentCount: 1200, seed: 1 })
  },
  long_history: {
    createRecords: (today) =>
      generateDataset({ today, petCount: 1, treatmentCount: 1200, seed: 2 })
  },
  short_history: {
    createRecords: (today) =>
      generateDataset({ today, petCount: 1, treatmentCount: 12, seed: 2 })
  },
  notifications_denied: {
    configureServices: ({ notifier }) => (notifier.permission = 'denied')
  },
  reminders_failed: {
    configureServices: ({ notifier }) =>
      (notifier.scheduleNotification = rejectCall)
  },
  camera_denied: {
    configureServices: ({ photos }) => (photos.isCameraDenied = true)
  },
  photo_failed: {
    configureServices: ({ photos }) => (photos.pickPhoto = rejectCall)
  },
  save_failed: {
    configureServices: ({ storage }) =>
      (storage.shouldFailWrite = (key) => key !== STORAGE_KEYS.reminders)
  },
  load_failed: {
    configureServices: ({ storage }) => (storage.shouldFailRead = () => true)
  },
  damaged_record: {
    configureServices: ({ storage }) =>
      storage.values.set(getPetKey('damaged'), '{"version":1,"rec')
  },
  render_failed: {
    configureServices(services) {
      services.DatePicker = () => {
        throw new Error('Injected render failure')
      }
    }
  },
  draft_restored: {
    configureServices({ storage }, today) {
      const product = BUILT_IN_PRODUCTS.find(
        ({ name }) => name === 'Heartgard Plus'
      )
      const draft: Draft = {
        petId: 'biscuit',
        treatmentId: 'draft',
        isNew: true,
        changes: {
          product: product && createProductSnapshot(product),
          givenDate: today,
          notes: 'With food. Weight: 11.6 kg'
        }
      }
      storage.values.set(STORAGE_KEYS.drafts, serializeRecordFile([draft]))
    }
  }
}
