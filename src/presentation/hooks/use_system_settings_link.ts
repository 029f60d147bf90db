import { useSnackbar } from '../feedback/snackbar_provider'
import { useServices } from './use_app_store'
import { useLocale } from './use_locale'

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
