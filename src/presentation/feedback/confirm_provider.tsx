import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode
} from 'react'
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { AppText } from '../components/app_text'
import { Button } from '../components/button'
import { SpokenGroup } from '../components/spoken_group'
import { useIsLargeText } from '../hooks/use_font_scale'
import { useLocale } from '../hooks/use_locale'
import { createStylesHook } from '../theme/theme'
import { radii, spacing } from '../theme/tokens'

const MAX_DIALOG_WIDTH = 400

interface ConfirmOptions {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface OpenDialog extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>

const ConfirmContext = createContext<Confirm | undefined>(undefined)

export function ConfirmProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const margin = useIsLargeText() ? spacing.md : spacing.xl
  // On iOS, Paper applies `maxWidth` to the content but not to its background.
  const width = Math.min(
    MAX_DIALOG_WIDTH,
    useWindowDimensions().width - 2 * margin
  )
  const [dialog, setDialog] = useState<OpenDialog>()

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setDialog({ ...options, resolve }))
  }, [])

  // A dialog that another one replaces counts as cancelled.
  useEffect(() => () => dialog?.resolve(false), [dialog])

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined)
    dialog?.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && (
        <Portal>
          <Modal
            visible
            dismissable={false}
            onDismiss={() => closeDialog(false)}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.overlay}
            contentContainerStyle={[styles.dialog, { width }]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingHorizontal: margin }
              ]}
            >
              <SpokenGroup shouldTakeFocus>
                <AppText
                  role="heading"
                  size="heading"
                  weight="semibold"
                  isCentered
                >
                  {dialog.title}
                </AppText>
              </SpokenGroup>
              <AppText
                size="label"
                color="textSecondary"
                isCentered
                style={styles.message}
              >
                {dialog.message}
              </AppText>
              <Button
                variant={dialog.isDestructive ? 'danger' : 'primary'}
                label={dialog.confirmLabel}
                shouldIgnoreDoubleTap
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="text"
                label={dialog.cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog(false)}
              />
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </ConfirmContext>
  )
}

/** Returns a function that shows a dialog and resolves with the answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext)
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider')
  return confirm
}

const useStyles = createStylesHook((colors) => ({
  overlay: { paddingVertical: spacing.xl, alignItems: 'center' },
  dialog: {
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface
  },
  content: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.sm
  },

  message: { marginBottom: spacing.md }
}))
