import type { ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'
import { useLanguage } from '../hooks/use_locale'
import { recordTap } from './double_tap'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** For a control that changes data and can appear under the finger after a first tap. */
  shouldIgnoreDoubleTap?: boolean
}

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({
  style,
  shouldIgnoreDoubleTap,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={useLanguage()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        const isDoubleTap = recordTap(event)
        if (!isDoubleTap || !shouldIgnoreDoubleTap) onPress?.(event)
      }}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })
