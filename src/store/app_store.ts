import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/services'
import { createTaskQueue, type Enqueue } from '../services/task_queue'
import { createInitialState, type AppState } from './app_state'
import { DraftStore } from './draft_store'
import { RecordStorage } from './record_storage'

/** The first parameter of every action and effect. */
export interface AppStore extends StoreApi<AppState> {
  services: Services
  recordStorage: RecordStorage
  drafts: DraftStore
  /** Serializes actions, so each one reads what the previous one stored. */
  enqueue: Enqueue
}

export function createAppStore(services: Services): AppStore {
  const state = createStore<AppState>(() => createInitialState(services))
  const recordStorage = new RecordStorage(services.storage)
  return {
    ...state,
    services,
    recordStorage,
    drafts: new DraftStore(recordStorage, state),
    enqueue: createTaskQueue()
  }
}
