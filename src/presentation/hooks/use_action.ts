import { ActionError } from '../../store/action_error'
import { useSnackbar } from '../feedback/snackbar_provider'
import { useServices } from './use_app_store'
import { useLocale } from './use_locale'

/** Returns a function that gives the owner's message for a failed action. */
export function useErrorHandler(): (error: unknown) => string | undefined {
  const { t } = useLocale()
  return (error) =>
    t(
      `errors.${error instanceof ActionError && error.code !== 'locked' ? error.code : 'saveFailed'}`
    )
}

/** Returns a function that runs a store action and shows its failure. */
export function useAction(): (action: () => Promise<unknown>) => Promise<void> {
  const { showSnackbar } = useSnackbar()
  const handleError = useErrorHandler()
  return async (action) => {
    try {
      await action()
    } catch (error) {
      const message = handleError(error)
      if (message) showSnackbar({ message, isError: true })
    }
  }
}

export function useSystemSettingsLink(): () => void {
  const { device } = useServices()
  const { showSnackbar } = useSnackbar()
  const { t } = useLocale()
  return () => {
    device.openSystemSettings().catch(() => {
      showSnackbar({ message: t('errors.settingsLinkFailed'), isError: true })
    })
  }
}
