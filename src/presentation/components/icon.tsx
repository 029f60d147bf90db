import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFontScale } from '../hooks/use_font_scale'
import type { IconName } from '../theme/icons'
import { useColors } from '../theme/theme'
import { radii, type ColorName } from '../theme/tokens'

const MAX_ICON_SCALE = 1.4

interface IconProps {
  name: IconName
  color?: ColorName
  size?: number
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  color = 'textSecondary',
  size = 20
}: IconProps): ReactElement {
  const colors = useColors()
  const scale = Math.min(MAX_ICON_SCALE, Math.max(1, useFontScale()))
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size * scale}
      color={colors[color]}
    />
  )
}

interface IconTileProps {
  name: IconName
  color?: ColorName
  backgroundColor?: ColorName
}

export function IconTile({
  name,
  color = 'onPrimaryContainer',
  backgroundColor = 'primaryContainer'
}: IconTileProps): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.tile, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={name} color={color} size={22} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
