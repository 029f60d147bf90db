import { shallow } from 'zustand/vanilla/shallow'
import type { Unsubscribe } from '../services/subscription'
import type { AppState } from '../store/app_state'
import type { AppStore } from '../store/app_store'
import { createCoalescedTask } from './coalesced_task'

/**
 * Runs `effect` now and whenever one of its inputs changes. Runs never overlap,
 * and changes during a run cause one more. `effect` handles its own failures.
 */
export function startStoreEffect(
  store: AppStore,
  selectInputs: (state: AppState) => unknown[],
  effect: () => Promise<void>
): Unsubscribe {
  const { requestRun, stopRuns } = createCoalescedTask(effect)
  const unsubscribe = store.subscribe((state, previousState) => {
    if (!shallow(selectInputs(state), selectInputs(previousState))) requestRun()
  })
  requestRun()
  return () => {
    stopRuns()
    unsubscribe()
  }
}
