import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocale } from '../hooks/use_locale'
import type { IconName } from '../theme/icons'
import { createStylesHook } from '../theme/theme'
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { IconButton } from './button'
import { Column } from './layout'
import { PinnedView } from './text_scale'
import { Touchable } from './touchable'

export interface HeaderAction {
  label: string
  icon: IconName
  onPress: () => void
}

export interface HeaderProps {
  title?: string
  backButton?: 'back' | 'cancel'
  actions?: HeaderAction[]
}

function BackButton({ kind }: { kind: 'back' | 'cancel' }): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const navigation = useNavigation()
  if (kind === 'back') {
    return (
      <IconButton
        label={t('common.back')}
        icon="chevron-left"
        iconSize={30}
        color="onHeader"
        onPress={() => navigation.goBack()}
      />
    )
  }
  return (
    <Touchable style={styles.cancel} onPress={() => navigation.goBack()}>
      <AppText size="label" color="onHeader">
        {t('common.cancel')}
      </AppText>
    </Touchable>
  )
}

export function Header({
  title,
  backButton,
  actions
}: HeaderProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <PinnedView
      kind="navigation"
      style={[styles.bar, { paddingTop: Math.max(insets.top, spacing.sm) }]}
    >
      <View style={styles.side}>
        {backButton && <BackButton kind={backButton} />}
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            size="heading"
            weight="semibold"
            color="onHeader"
            isCentered
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>
        {actions?.map((action) => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
    </PinnedView>
  )
}

/** The lower part of the header. It scrolls with the page. */
export function HeaderBand({
  children
}: {
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      <Column style={styles.bandContent}>{children}</Column>
    </View>
  )
}

const OVERSCROLL_HEIGHT = 1000

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header
  },
  side: { minWidth: 2 * MIN_TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cancel: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm
  },
  band: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header
  },
  bandContent: { paddingHorizontal: 20, paddingBottom: 20 },
  // Fills the gap above the band while the list bounces.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
    backgroundColor: colors.header
  }
}))
