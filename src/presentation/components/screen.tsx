import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SnackbarHost } from '../feedback/snackbar_host'
import { createStylesHook } from '../theme/theme'
import { spacing } from '../theme/tokens'
import { Header, type HeaderProps } from './header'
import { Column } from './layout'
import { PinnedView } from './text_scale'

interface ScreenProps extends HeaderProps {
  children?: ReactNode
  footer?: ReactNode
}

export function Screen({
  children,
  footer,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      <View style={styles.body}>
        {children}
        <SnackbarHost />
      </View>
      {footer}
    </View>
  )
}

/** The bar that holds a page's main action above the home indicator. */
export function Footer({ children, ...props }: ViewProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <PinnedView
      kind="action"
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) }
      ]}
      {...props}
    >
      <Column style={styles.footerContent}>{children}</Column>
    </PinnedView>
  )
}

/** The scrolling body of a page that has no long list. */
export function ScrollBody({
  children
}: {
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: insets.bottom }
      ]}
    >
      <Column style={styles.scrollColumn}>{children}</Column>
    </ScrollView>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface
  },
  footerContent: { gap: spacing.sm },
  scrollContent: { flexGrow: 1 },
  scrollColumn: { flexGrow: 1, paddingVertical: spacing.lg, gap: spacing.md }
}))
