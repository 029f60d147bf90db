import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react'
import { Keyboard } from 'react-native'

export interface SnackbarContent {
  message: string
  isError?: boolean
  actions?: { label: string; onPress: () => void }[]
}

export interface VisibleSnackbar extends SnackbarContent {
  id: number
}

interface SnackbarControls {
  /** Replaces the visible snackbar, and returns the id of the new one. */
  showSnackbar(content: SnackbarContent): number
  hideSnackbar(id: number): void
}

const ControlsContext = createContext<SnackbarControls | undefined>(undefined)
const VisibleContext = createContext<VisibleSnackbar | undefined>(undefined)

/** Holds the snackbar across navigation. The focused `Screen` displays it. */
export function SnackbarProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const [snackbar, setSnackbar] = useState<VisibleSnackbar>()
  const lastId = useRef(0)

  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar(content) {
        // The keyboard would cover it.
        Keyboard.dismiss()
        lastId.current += 1
        setSnackbar({ ...content, id: lastId.current })
        return lastId.current
      },
      hideSnackbar(id) {
        setSnackbar((current) => (current?.id === id ? undefined : current))
      }
    }),
    []
  )

  return (
    <ControlsContext value={controls}>
      <VisibleContext value={snackbar}>{children}</VisibleContext>
    </ControlsContext>
  )
}

export function useSnackbar(): SnackbarControls {
  const controls = useContext(ControlsContext)
  if (!controls) throw new Error('useSnackbar requires a SnackbarProvider')
  return controls
}

export function useVisibleSnackbar(): VisibleSnackbar | undefined {
  return useContext(VisibleContext)
}
