import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ProtectionStatus } from '../../domain/protection'
import { useLocale } from '../hooks/use_locale'
import { STATUS_ICONS } from '../theme/icons'
import { useColors } from '../theme/theme'
import { radii, spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'

export function StatusBadge({
  status
}: {
  status: ProtectionStatus
}): ReactElement {
  const { t } = useLocale()
  const colors = useColors()
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[`${status}Container`] }]}
    >
      <Icon name={STATUS_ICONS[status]} color={`${status}Text`} size={16} />
      <AppText size="caption" weight="medium" color={`${status}Text`}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.header
  }
})
