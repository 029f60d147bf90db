import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '../theme/icons'
import { useColors } from '../theme/theme'
import { radii, spacing, type ColorName } from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

const VARIANT_COLORS = {
  tonal: { content: 'onPrimaryContainer', background: 'primaryContainer' },
  selected: { content: 'onPrimary', background: 'primary' },
  plain: { content: 'primary', background: 'surface' },
  disabled: { content: 'noRecordText', background: 'noRecordContainer' }
} satisfies Record<string, { content: ColorName; background: ColorName }>

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: IconName
  variant?: 'tonal' | 'selected' | 'plain'
}

export function Chip({
  label,
  icon,
  variant = 'tonal',
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors()
  const { content, background } =
    VARIANT_COLORS[touchableProps.disabled ? 'disabled' : variant]
  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={content} size={16} />}
      <AppText size="caption" weight="medium" color={content}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    minWidth: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.header
  }
})
