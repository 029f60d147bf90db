import { deriveTimeState, type AppState } from './app_state'
import type { AppStore } from './app_store'

/** Reads the clock into the state, and returns that state. */
export function refreshTime(store: AppStore): AppState {
  store.setState(deriveTimeState(store.services.clock.getLocalTime()))
  return store.getState()
}

/** Reads the clock and makes every effect run again. */
export function refreshApp(store: AppStore): void {
  store.setState(({ refreshCount }) => ({
    ...deriveTimeState(store.services.clock.getLocalTime()),
    refreshCount: refreshCount + 1
  }))
}
