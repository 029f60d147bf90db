import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { StatusOptions } from '../../domain/protection'
import type { Services } from '../../services/services'
import type { AppState } from '../../store/app_state'
import type { AppStore } from '../../store/app_store'

export const AppStoreContext = createContext<AppStore | undefined>(undefined)

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext)
  if (!store)
    throw new Error('useAppStore requires an AppStoreContext provider')
  return store
}

export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppStore(), select)
}

export function useServices(): Services {
  return useAppStore().services
}

export function useStatusOptions(): StatusOptions {
  return useAppState(
    useShallow(({ today, settings }) => ({
      today,
      leadDays: settings.leadDays
    }))
  )
}
