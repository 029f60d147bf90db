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

const BACK_BUTTON_SLOTS = { back: 1, cancel: 2 }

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
  // Both sides are as wide as the wider one, which keeps the title centered.
  const slotCount = Math.max(
    backButton ? BACK_BUTTON_SLOTS[backButton] : 0,
    actions?.length ?? 0
  )
  const sideStyle = { minWidth: slotCount * MIN_TOUCH_SIZE }
  return (
    <PinnedView
      kind="navigation"
      style={[styles.bar, { paddingTop: Math.max(insets.top, spacing.sm) }]}
    >
      <View style={sideStyle}>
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
      <View style={[sideStyle, styles.actions]}>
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

  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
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
