import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { AppText } from '../components/app_text'
import { Button } from '../components/button'
import { Icon } from '../components/icon'
import { SpokenGroup } from '../components/spoken_group'
import { PinnedView } from '../components/text_scale'
import { useAnnouncement } from '../hooks/use_announcement'
import { useServices } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens'
import {
  useSnackbar,
  useVisibleSnackbar,
  type VisibleSnackbar
} from './snackbar_provider'

const SHORT_DURATION_MILLISECONDS = 3_000
const LONG_DURATION_MILLISECONDS = 8_000

function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices()
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(
    () => void screenReader.isEnabled().then(setIsEnabled),
    [screenReader]
  )
  return isEnabled
}

function SnackbarView({
  id,
  message,
  isError,
  actions = []
}: VisibleSnackbar): ReactElement {
  const { t } = useLocale()
  const { hideSnackbar } = useSnackbar()
  const hasActions = actions.length > 0
  // Reaching Undo with VoiceOver takes longer than any timeout allows.
  const isPersistent = useIsScreenReaderEnabled() && hasActions
  useAnnouncement(isPersistent ? undefined : message)
  const duration =
    hasActions || isError
      ? LONG_DURATION_MILLISECONDS
      : SHORT_DURATION_MILLISECONDS

  useEffect(() => {
    if (isPersistent) return
    const timer = setTimeout(() => hideSnackbar(id), duration)
    return () => clearTimeout(timer)
  }, [isPersistent, duration, hideSnackbar, id])

  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => hideSnackbar(id)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={hasActions && styles.contentWithActions}
    >
      <PinnedView kind="action">
        <SpokenGroup shouldTakeFocus={isPersistent} style={styles.messageRow}>
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            color="onInverseSurface"
          />
          <AppText size="label" color="onInverseSurface" style={styles.message}>
            {message}
          </AppText>
        </SpokenGroup>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="inverse"
              label={label}
              shouldIgnoreDoubleTap
              onPress={() => {
                hideSnackbar(id)
                onPress()
              }}
            />
          ))}
          {isPersistent && (
            <Button
              variant="inverse"
              label={t('common.close')}
              onPress={() => hideSnackbar(id)}
            />
          )}
        </View>
      </PinnedView>
    </Snackbar>
  )
}

/** Displays the snackbar at the bottom of its parent, on the focused page only. */
export function SnackbarHost(): ReactElement | null {
  const snackbar = useVisibleSnackbar()
  const { hideSnackbar } = useSnackbar()
  const isFocused = useIsFocused()

  // A snackbar closes with the page that showed it, so that a stale Undo cannot
  // appear later.
  useEffect(() => {
    if (isFocused && snackbar) return () => hideSnackbar(snackbar.id)
  }, [isFocused, snackbar, hideSnackbar])

  return isFocused && snackbar ? (
    <SnackbarView key={snackbar.id} {...snackbar} />
  ) : null
}

const styles = StyleSheet.create({
  wrapper: {
    paddingBottom: 0,
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH
  },
  snackbar: { margin: spacing.md },
  contentWithActions: { marginBottom: spacing.xs },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end'
  }
})
