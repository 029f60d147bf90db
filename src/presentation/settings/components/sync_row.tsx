import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SyncStatus } from '../../../services/sync/sync_status'
import { refreshApp } from '../../../store/refresh_actions'
import { acceptAccountChange } from '../../../store/sync_actions'
import { Button } from '../../components/button'
import { ListRow } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { useConfirm } from '../../feedback/confirm_provider'
import { useAction } from '../../hooks/use_action'
import { useAppState, useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { IconName } from '../../theme/icons'
import { spacing } from '../../theme/tokens'

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-off-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
  storageFull: 'cloud-alert',
  accountChanged: 'account-switch-outline',
  failed: 'cloud-alert'
}

export function SyncRow(): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const confirm = useConfirm()
  const runAction = useAction()
  const status = useAppState((state) => state.syncStatus)
  const skippedCount = useAppState((state) => state.skippedCloudItemCount)

  async function confirmAccountChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.accountTitle'),
      message: t('sync.accountMessage'),
      confirmLabel: t('sync.accountConfirm')
    })
    if (isConfirmed) await acceptAccountChange(store)
  }

  return (
    <View>
      <ListRow
        icon={STATUS_ICONS[status]}
        title={t('sync.title')}
        subtitle={t(`sync.status.${status}`)}
      />
      {status === 'accountChanged' && (
        <Button
          variant="tonal"
          label={t('sync.accountAction')}
          style={styles.detail}
          onPress={() => runAction(confirmAccountChange)}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          style={styles.detail}
          onPress={() => refreshApp(store)}
        />
      )}
      {skippedCount > 0 && (
        <View style={styles.detail}>
          <Notice
            tone="warning"
            message={t('sync.skipped', { count: skippedCount })}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ detail: { marginBottom: spacing.md } })
