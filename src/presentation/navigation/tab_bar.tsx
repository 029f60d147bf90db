import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '../components/app_text'
import { Icon } from '../components/icon'
import { PinnedView } from '../components/text_scale'
import { Touchable } from '../components/touchable'
import { useLocale } from '../hooks/use_locale'
import { createStylesHook } from '../theme/theme'
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/tokens'

const TABS = [
  { name: 'Pets', icon: 'paw', labelKey: 'tabs.pets' },
  { name: 'Timeline', icon: 'chart-timeline', labelKey: 'tabs.timeline' },
  { name: 'Settings', icon: 'cog', labelKey: 'tabs.settings' }
] as const

export function TabBar({
  state,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) }
      ]}
    >
      <PinnedView kind="navigation" role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, labelKey }, index) => {
          const isSelected = state.routes[state.index]?.name === name
          const color = isSelected ? 'primary' : 'textSecondary'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              // iOS has no trait for this role, so the value states it.
              accessibilityValue={{
                text: t('tabs.position', {
                  position: index + 1,
                  total: TABS.length
                })
              }}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={icon} color={color} size={24} />
              </View>
              <AppText
                size="tab"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                isCentered
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          )
        })}
      </PinnedView>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, gap: 2 },
  pill: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: radii.full },
  selectedPill: { backgroundColor: colors.primaryContainer }
}))
