import type { ReactElement } from 'react'
import type { IconName } from '../theme/icons'
import { createStylesHook } from '../theme/theme'
import { spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { useOutlineStyle } from './field'
import { Icon } from './icon'
import { Touchable } from './touchable'

interface ChoiceButtonProps {
  role: 'radio' | 'checkbox'
  label: string
  icon: IconName
  isChecked: boolean
  onPress: () => void
}

/** An outlined option of a form. */
export function ChoiceButton({
  role,
  label,
  icon,
  isChecked,
  onPress
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles()
  const outlineStyle = useOutlineStyle({ isActive: isChecked })
  const color = isChecked ? 'text' : 'textSecondary'
  const isCheckbox = role === 'checkbox'
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      style={[outlineStyle, styles.choice, isChecked && styles.checked]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} size={24} />
      <AppText
        weight={isChecked ? 'medium' : 'regular'}
        color={color}
        style={isCheckbox && styles.checkboxLabel}
      >
        {label}
      </AppText>
      {isCheckbox && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'inputBorder'}
          size={24}
        />
      )}
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm
  },
  checked: { backgroundColor: colors.primaryContainer },
  checkboxLabel: { flex: 1 }
}))
