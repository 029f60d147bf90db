import type { ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'
import { useLanguage } from '../hooks/use_locale'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={useLanguage()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })
