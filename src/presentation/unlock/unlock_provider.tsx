import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useAppStore } from '../hooks/use_app_store'
import { UnlockSheet } from './components/unlock_sheet'
import { UnlockSheetContext, type OpenUnlockSheet } from './use_unlock_gate'

/** Mounts a new sheet for each opening, so no state of a closed one remains. */
export function UnlockProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const store = useAppStore()
  const [request, setRequest] = useState<{ onUnlocked?: () => void }>()

  const openUnlockSheet = useCallback<OpenUnlockSheet>((onUnlocked) => {
    Keyboard.dismiss()
    setRequest({ onUnlocked })
  }, [])

  function closeSheet(): void {
    setRequest(undefined)
    if (store.getState().entitlement.unlocked) request?.onUnlocked?.()
  }

  return (
    <UnlockSheetContext value={openUnlockSheet}>
      {children}
      {request && <UnlockSheet onClose={closeSheet} />}
    </UnlockSheetContext>
  )
}
