import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { useIsLargeText } from '../hooks/use_font_scale'
import { createStylesHook } from '../theme/theme'
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/tokens'

/** The page margins. On a wide screen it is a centered column. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().column, style]} {...props} />
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />
}

/** Places its children side by side, or stacks them when the text is large. */
export function AdaptiveRow({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View
      style={[styles.row, style, isLargeText && styles.stackedRow]}
      {...props}
    />
  )
}

/** The child of an `AdaptiveRow` that takes the remaining width. */
export function RowFill({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View
      style={[isLargeText ? styles.stackedFill : styles.fill, style]}
      {...props}
    />
  )
}

/** Places two children at opposite ends, or on two lines if they do not fit. */
export function SplitRow({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().splitRow, style]} {...props} />
}

const useStyles = createStylesHook((colors) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg
  },
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`
  },
  divider: { height: 1, backgroundColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  fill: { flex: 1 },
  stackedFill: { alignSelf: 'stretch' },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  }
}))
