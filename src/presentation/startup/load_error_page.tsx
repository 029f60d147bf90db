import { useState, type ReactElement } from 'react'
import { acceptDamagedData, loadStoredData } from '../../store/load_actions'
import { Button } from '../components/button'
import { useConfirm } from '../feedback/confirm_provider'
import { useAppState, useAppStore } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'
import { ErrorPage } from './error_page'

export function LoadErrorPage(): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const confirm = useConfirm()
  const isDamaged = useAppState((state) => state.loadStatus === 'damaged')
  const [isRetrying, setIsRetrying] = useState(false)

  async function retryLoad(): Promise<void> {
    setIsRetrying(true)
    await loadStoredData(store)
    setIsRetrying(false)
  }

  async function confirmContinue(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('errors.loadContinueTitle'),
      message: t('errors.loadContinueMessage'),
      confirmLabel: t('errors.loadContinueConfirm'),
      isDestructive: true
    })
    if (isConfirmed) acceptDamagedData(store)
  }

  return (
    <ErrorPage title={t('errors.loadTitle')} message={t('errors.loadMessage')}>
      <Button
        icon="refresh"
        label={t('common.retry')}
        isBusy={isRetrying}
        onPress={retryLoad}
      />
      {isDamaged && (
        <Button
          variant="text"
          label={t('errors.loadContinue')}
          onPress={confirmContinue}
        />
      )}
    </ErrorPage>
  )
}
