import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CoverType } from '../../domain/product'
import { useLocale } from '../hooks/use_locale'
import { COVER_ICONS } from '../theme/icons'
import { spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'

export function CoverLabel({
  coverType
}: {
  coverType: CoverType
}): ReactElement {
  const { t } = useLocale()
  return (
    <View style={styles.label}>
      <Icon name={COVER_ICONS[coverType]} size={15} />
      <AppText size="caption">{t(`coverType.${coverType}`)}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs
  }
})
