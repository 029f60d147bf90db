import { useState, type ReactElement, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useIsLargeText, useMaxFontScale } from '../hooks/use_font_scale'
import { useLanguage, useLocale } from '../hooks/use_locale'
import { createStylesHook, useAppColorScheme, useColors } from '../theme/theme'
import { fonts, fontSizes, radii, spacing } from '../theme/tokens'
import { IconButton } from './button'
import { Field, useOutlineStyle, type FieldProps } from './field'
import { Icon } from './icon'

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

function ThemedInput({ style, ...props }: InputProps): ReactElement {
  const colors = useColors()
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={useMaxFontScale(fontSizes.body)}
      accessibilityLanguage={useLanguage()}
      keyboardAppearance={useAppColorScheme()}
      style={[useStyles().input, style]}
      {...props}
    />
  )
}

/** Has no `maxLength`, which counts UTF-16 units and cuts pasted text. */
export function TextField({
  label,
  accessory,
  hint,
  error,
  ...inputProps
}: FieldProps & InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  const outlineStyle = useOutlineStyle({
    isActive: isFocused,
    hasError: !!error
  })
  return (
    <Field label={label} accessory={accessory} hint={hint} error={error}>
      <View style={outlineStyle}>
        <ThemedInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
    </Field>
  )
}

interface SearchFieldProps {
  label: string
  placeholder?: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({
  label,
  placeholder = label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const outlineStyle = useOutlineStyle({ isActive: isFocused })
  // A placeholder cannot wrap.
  const visiblePlaceholder = useIsLargeText() ? t('common.search') : placeholder
  return (
    <View style={[outlineStyle, styles.search]}>
      <Icon name="magnify" size={22} />
      <ThemedInput
        aria-label={label}
        placeholder={visiblePlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 46,
    paddingTop: 10,
    paddingBottom: 10,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
    color: colors.text
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.header
  },
  searchInput: { flex: 1, minWidth: 0 }
}))
