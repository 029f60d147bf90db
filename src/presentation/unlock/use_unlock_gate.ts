import { createContext, useContext } from 'react'
import { canEditPet } from '../../domain/entitlement'
import { useAppStore } from '../hooks/use_app_store'

/** `onUnlocked` is the interrupted action. It runs after a purchase or restore. */
export type OpenUnlockSheet = (onUnlocked?: () => void) => void

export const UnlockSheetContext = createContext<OpenUnlockSheet | undefined>(
  undefined
)

export function useOpenUnlockSheet(): OpenUnlockSheet {
  const openUnlockSheet = useContext(UnlockSheetContext)
  if (!openUnlockSheet)
    throw new Error('useOpenUnlockSheet requires an UnlockProvider')
  return openUnlockSheet
}

/** Returns a function that runs `action` now if it is allowed, or after the unlock. */
export function useUnlockGate(): (
  isAllowed: boolean,
  action: () => void
) => void {
  const openUnlockSheet = useOpenUnlockSheet()
  return (isAllowed, action) => (isAllowed ? action() : openUnlockSheet(action))
}

/** The same gate, for an action that changes a pet or its treatments. */
export function useEditGate(): (petId: string, action: () => void) => void {
  const store = useAppStore()
  const runGated = useUnlockGate()
  return (petId, action) =>
    runGated(canEditPet(store.getState(), petId), action)
}
