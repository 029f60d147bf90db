import { ActionError } from '../../store/action_error'
import { useSnackbar } from '../feedback/snackbar_provider'
import { useOpenUnlockSheet } from '../unlock/use_unlock_gate'
import { useLocale } from './use_locale'

type ErrorHandler = (error: unknown, retry: () => void) => string | undefined

/**
 * Returns a function that gives the owner's message for a failed action. If the
 * action needs the unlock, it opens the Unlock sheet instead and calls `retry`
 * after a purchase.
 */
export function useErrorHandler(): ErrorHandler {
  const { t } = useLocale()
  const openUnlockSheet = useOpenUnlockSheet()
  return (error, retry) => {
    const code = error instanceof ActionError ? error.code : 'saveFailed'
    if (code !== 'locked') return t(`errors.${code}`)
    openUnlockSheet(retry)
    return undefined
  }
}

/** Returns a function that runs a store action and shows its failure. */
export function useAction(): (action: () => Promise<unknown>) => Promise<void> {
  const { showSnackbar } = useSnackbar()
  const handleError = useErrorHandler()
  return async function runAction(action): Promise<void> {
    try {
      await action()
    } catch (error) {
      const message = handleError(error, () => runAction(action))
      if (message) showSnackbar({ message, isError: true })
    }
  }
}
