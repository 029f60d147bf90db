import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Icon } from '../../components/icon'
import { ListCard, ListRow } from '../../components/list_row'
import { useAppState, useServices } from '../../hooks/use_app_store'
import { useIsLargeText } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { useOpenUnlockSheet } from '../../unlock/use_unlock_gate'
import { SyncRow } from './sync_row'

/** Export, sync, purchase and about. */
export function AppSettings(): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  const openUnlockSheet = useOpenUnlockSheet()
  const { appVersion } = useServices().device
  const isUnlocked = useAppState((state) => state.entitlement.unlocked)
  const chevron = useIsLargeText() ? null : <Icon name="chevron-right" />

  return (
    <ListCard>
      <ListRow
        icon="file-document-outline"
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        onPress={() => navigation.navigate('Export', {})}
      >
        {chevron}
      </ListRow>
      <SyncRow />
      <ListRow
        icon={isUnlocked ? 'lock-open-variant-outline' : 'lock-outline'}
        title={t('unlock.purchase')}
        subtitle={t(isUnlocked ? 'unlock.thanks' : 'unlock.freeVersion')}
        onPress={isUnlocked ? undefined : () => openUnlockSheet()}
      >
        {!isUnlocked && chevron}
      </ListRow>
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        subtitle={t('about.version', { version: appVersion })}
        onPress={() => navigation.navigate('About')}
      >
        {chevron}
      </ListRow>
    </ListCard>
  )
}
