import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useIsLargeText } from '../hooks/use_font_scale'
import type { IconName } from '../theme/icons'
import { useColors } from '../theme/theme'
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

interface ButtonColors {
  content: ColorName
  background?: ColorName
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { content: 'protectedText', background: 'protectedContainer' },
  danger: { content: 'overdueText', background: 'overdueContainer' },
  text: { content: 'primary' },
  dangerText: { content: 'overdueText' },
  inverse: { content: 'inversePrimary' }
} satisfies Record<string, ButtonColors>

const DISABLED_COLORS: ButtonColors = {
  content: 'noRecordText',
  background: 'noRecordContainer'
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof VARIANT_COLORS
  icon?: IconName
  isBusy?: boolean
}

/** A pill button whose label wraps. Paper's Button truncates to one line. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const isPrimary = variant === 'primary'
  const { content, background }: ButtonColors =
    disabled && isPrimary ? DISABLED_COLORS : VARIANT_COLORS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isPrimary && styles.primary,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style
      ]}
      {...touchableProps}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size={18} color={colors[content]} />
      )}
      {icon && !isBusy && !isLargeText && (
        <Icon name={icon} color={content} size={isPrimary ? 20 : 18} />
      )}
      <AppText
        size={isPrimary ? 'body' : 'label'}
        weight="medium"
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  )
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon: IconName
  color?: ColorName
  iconSize?: number
}

export function IconButton({
  label,
  icon,
  color = 'primary',
  iconSize = 24,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.iconButton, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet
  },
  filled: { paddingHorizontal: spacing.lg },
  primary: { minHeight: 50 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center'
  },
  disabled: { opacity: 0.4 }
})
