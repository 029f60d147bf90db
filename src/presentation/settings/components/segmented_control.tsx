import type { ReactElement } from 'react'
import { AppText } from '../../components/app_text'
import { Field } from '../../components/field'
import { AdaptiveRow, RowFill } from '../../components/layout'
import { Touchable } from '../../components/touchable'
import { createStylesHook } from '../../theme/theme'
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens'

interface SegmentedControlProps<Value> {
  label: string
  options: readonly Value[]
  value: Value
  getLabel: (option: Value) => string
  onChange: (option: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <Field label={label}>
      <AdaptiveRow role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isChecked = option === value
          return (
            <RowFill key={option}>
              <Touchable
                role="radio"
                aria-checked={isChecked}
                style={[styles.segment, isChecked && styles.checked]}
                onPress={() => onChange(option)}
              >
                <AppText
                  size="label"
                  weight="medium"
                  color={isChecked ? 'onPrimary' : 'textSecondary'}
                  isCentered
                >
                  {getLabel(option)}
                </AppText>
              </Touchable>
            </RowFill>
          )
        })}
      </AdaptiveRow>
    </Field>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    gap: 0,
    padding: 3,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted
  },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.header
  },
  checked: { backgroundColor: colors.primary }
}))
