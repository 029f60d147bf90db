import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import { useMaxFontScale } from '../hooks/use_font_scale'
import { useLanguage } from '../hooks/use_locale'
import { useColors } from '../theme/theme'
import {
  fonts,
  fontSizes,
  LINE_HEIGHT_RATIO,
  type ColorName
} from '../theme/tokens'

type TextSize = keyof typeof fontSizes

interface AppTextProps extends TextProps {
  size?: TextSize
  weight?: keyof typeof fonts
  color?: ColorName
  isCentered?: boolean
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors()
  const maxFontScale = useMaxFontScale(fontSizes[size])
  return (
    <Text
      // React Native keeps a stale layout when the system text size changes.
      key={maxFontScale}
      accessibilityLanguage={useLanguage()}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[size],
        { fontFamily: fonts[weight], color: colors[color] },
        isCentered && styles.centered,
        style
      ]}
      {...textProps}
    />
  )
}

function createSizeStyle(size: TextSize): TextStyle {
  return {
    flexShrink: 1,
    minWidth: 0,
    fontSize: fontSizes[size],
    lineHeight: Math.round(fontSizes[size] * LINE_HEIGHT_RATIO)
  }
}

const styles = StyleSheet.create({
  display: createSizeStyle('display'),
  title: createSizeStyle('title'),
  heading: createSizeStyle('heading'),
  body: createSizeStyle('body'),
  label: createSizeStyle('label'),
  caption: createSizeStyle('caption'),
  tab: createSizeStyle('tab'),
  centered: { textAlign: 'center' }
})
