import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Form } from '../hooks/use_form'
import { useIsLargeText } from '../hooks/use_font_scale'
import { useLocale } from '../hooks/use_locale'
import { spacing } from '../theme/tokens'
import { Button } from './button'
import { Column } from './layout'
import { Notice } from './notice'
import { Footer, Screen } from './screen'

/** Space under the caret for a field's error, or for the first row of chips. */
const CARET_CLEARANCE = 96

interface FormScreenProps {
  title: string
  submitLabel?: string
  form: Pick<Form<object>, 'submitError' | 'isSubmitting' | 'submitForm'>
  children: ReactNode
}

/** Keeps the caret and the Save button above the keyboard. */
export function FormScreen({
  title,
  submitLabel,
  form,
  children
}: FormScreenProps): ReactElement {
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const isLargeText = useIsLargeText()
  const [footerHeight, setFooterHeight] = useState(0)
  // The keyboard covers the home indicator, so the footer drops that padding.
  const coveredInset = Math.max(0, insets.bottom - spacing.md)

  const footer = (
    <KeyboardStickyView offset={{ opened: coveredInset }}>
      <Footer
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {form.submitError && <Notice tone="error" message={form.submitError} />}
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={form.isSubmitting}
          shouldIgnoreDoubleTap
          onPress={form.submitForm}
        />
      </Footer>
    </KeyboardStickyView>
  )

  return (
    <Screen title={title} backButton="cancel" footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={
          footerHeight - coveredInset + (isLargeText ? 0 : CARET_CLEARANCE)
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <Column style={styles.content}>{children}</Column>
      </KeyboardAwareScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg, gap: spacing.md }
})
