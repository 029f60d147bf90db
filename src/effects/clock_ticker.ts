import type { Unsubscribe } from '../services/subscription'
import type { AppStore } from '../store/app_store'
import { refreshApp, refreshTime } from '../store/refresh_actions'

const MILLISECONDS_PER_MINUTE = 60_000

/** Updates the time in the state at the start of each minute and on foreground. */
export function startClockTicker(store: AppStore): Unsubscribe {
  const { clock, device } = store.services
  let timer: ReturnType<typeof setTimeout>

  function handleTick(): void {
    refreshTime(store)
    const elapsed = clock.getTimestamp() % MILLISECONDS_PER_MINUTE
    timer = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsed)
  }

  handleTick()
  const unsubscribe = device.onForeground(() => refreshApp(store))
  return () => {
    clearTimeout(timer)
    unsubscribe()
  }
}
