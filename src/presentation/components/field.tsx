import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useAnnouncement } from '../hooks/use_announcement'
import { createStylesHook } from '../theme/theme'
import { radii, spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { SplitRow } from './layout'

export interface FieldProps {
  label: string
  /** Shown opposite the label: "Optional", or a counter. */
  accessory?: ReactNode
  hint?: string
  error?: string
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  accessory,
  hint,
  error,
  children
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles()
  useAnnouncement(error)
  const footnote = error ?? hint
  return (
    <View style={styles.field}>
      <SplitRow>
        <AppText size="label" weight="medium">
          {label}
        </AppText>
        {accessory}
      </SplitRow>
      {children}
      {footnote !== undefined && (
        <AppText size="caption" color={error ? 'overdueText' : 'textSecondary'}>
          {footnote}
        </AppText>
      )}
    </View>
  )
}

/** Returns the outline that every input control shares. */
export function useOutlineStyle(state: {
  isActive?: boolean
  hasError?: boolean
}): ViewStyle[] {
  const styles = useStyles()
  if (state.hasError) return [styles.outline, styles.error]
  return state.isActive ? [styles.outline, styles.active] : [styles.outline]
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  outline: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface
  },
  // The shadow thickens the border without moving the content.
  active: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`
  },
  error: {
    borderColor: colors.overdueFill,
    boxShadow: `0 0 0 1px ${colors.overdueFill}`
  }
}))
