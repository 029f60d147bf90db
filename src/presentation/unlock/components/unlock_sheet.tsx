import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../../components/button'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/tokens'
import { UnlockContent } from './unlock_content'

const SUCCESS_DURATION_MILLISECONDS = 1800

// The library's own backdrop, background and handle have English labels for
// VoiceOver. These have none; the Close button and the escape gesture close it.

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />
}

export function UnlockSheet({
  onClose
}: {
  onClose: () => void
}): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isUnlocked = useAppState((state) => state.entitlement.unlocked)

  const closeAfterSuccess = useEffectEvent(onClose)
  useEffect(() => {
    if (!isUnlocked) return
    const timer = setTimeout(
      () => closeAfterSuccess(),
      SUCCESS_DURATION_MILLISECONDS
    )
    return () => clearTimeout(timer)
  }, [isUnlocked])

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('unlock.title')}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2 }}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            style={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) }
            ]}
          >
            <UnlockContent isUnlocked={isUnlocked} onContinue={onClose} />
          </View>
        </BottomSheetScrollView>
        <IconButton
          label={t('common.close')}
          icon="close"
          color="textSecondary"
          style={styles.close}
          onPress={onClose}
        />
      </BottomSheet>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.noRecordFill
  },
  content: { paddingHorizontal: spacing.xl, gap: spacing.md },
  close: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    backgroundColor: colors.surface
  }
}))
