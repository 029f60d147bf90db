import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import type { ProtectionStatus } from '../../../domain/protection'
import { useColors } from '../../theme/theme'
import { radii } from '../../theme/tokens'

interface ProtectionMeterProps {
  status: ProtectionStatus
  /** From 0 to 1. */
  fraction: number
}

export function ProtectionMeter({
  status,
  fraction
}: ProtectionMeterProps): ReactElement {
  const colors = useColors()
  // withTiming skips the animation when Reduce Motion is on.
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, { duration: 500 })
  }))
  return (
    <View
      style={[styles.track, { backgroundColor: colors[`${status}Container`] }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: colors[`${status}Fill`] },
          widthStyle
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full }
})
