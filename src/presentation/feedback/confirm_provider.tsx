import {
  createContext,
  useCallback,
  useContext,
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

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface OpenQuestion extends Question {
  resolve: (isConfirmed: boolean) => void
}

type Confirm = (question: Question) => Promise<boolean>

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
  const [question, setQuestion] = useState<OpenQuestion>()

  const confirm = useCallback<Confirm>((nextQuestion) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setQuestion({ ...nextQuestion, resolve }))
  }, [])

  function answerQuestion(isConfirmed: boolean): void {
    setQuestion(undefined)
    question?.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Portal>
          <Modal
            visible
            onDismiss={() => answerQuestion(false)}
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
                  {question.title}
                </AppText>
              </SpokenGroup>
              <AppText
                size="label"
                color="textSecondary"
                isCentered
                style={styles.message}
              >
                {question.message}
              </AppText>
              <Button
                variant={question.isDestructive ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => answerQuestion(true)}
              />
              <Button
                variant="text"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => answerQuestion(false)}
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
