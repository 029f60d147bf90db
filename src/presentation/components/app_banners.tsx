import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { dismissSkippedRecords } from '../../store/load_actions'
import { refreshApp } from '../../store/refresh_actions'
import { useAppState, useAppStore } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'
import { useSystemSettingsLink } from '../hooks/use_system_settings_link'
import { spacing } from '../theme/tokens'
import { Notice } from './notice'

/** Problems that arise in the background, away from any one action. */
export function AppBanners({
  hasMargin
}: {
  hasMargin?: boolean
}): ReactElement | null {
  const { t } = useLocale()
  const store = useAppStore()
  const openSystemSettings = useSystemSettingsLink()
  const isPermissionDenied = useAppState(
    (state) =>
      state.notificationPermission === 'denied' && state.settings.remindersOn
  )
  const hasReminderFailure = useAppState((state) => state.hasReminderFailure)
  const hasWidgetFailure = useAppState((state) => state.hasWidgetFailure)
  const hasFailure = hasReminderFailure || hasWidgetFailure
  const hasSkippedRecords = useAppState((state) => state.skippedRecordCount > 0)
  if (!isPermissionDenied && !hasFailure && !hasSkippedRecords) return null

  return (
    <View style={[styles.banners, hasMargin && styles.margin]}>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t('banners.permissionDenied')}
          actions={[
            { label: t('common.openSettings'), onPress: openSystemSettings }
          ]}
        />
      )}
      {hasFailure && (
        <Notice
          tone="error"
          message={t(
            hasReminderFailure
              ? 'banners.reminderFailure'
              : 'banners.widgetFailure'
          )}
          actions={[
            { label: t('common.retry'), onPress: () => refreshApp(store) }
          ]}
        />
      )}
      {hasSkippedRecords && (
        <Notice
          tone="warning"
          message={t('banners.skippedRecords')}
          actions={[
            {
              label: t('common.dismiss'),
              onPress: () => dismissSkippedRecords(store)
            }
          ]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
  margin: { marginBottom: spacing.md }
})
