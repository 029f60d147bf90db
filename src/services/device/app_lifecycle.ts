import { AppState } from 'react-native'
import type { Unsubscribe } from '../subscription'

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

export function onBackground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener()
  })
  return () => subscription.remove()
}
