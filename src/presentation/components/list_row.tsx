import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { joinSpoken } from '../../i18n/labels'
import { useIsLargeText } from '../hooks/use_font_scale'
import type { IconName } from '../theme/icons'
import { spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { IconTile } from './icon'
import { AdaptiveRow, Card, Divider, RowFill } from './layout'
import { SpokenGroup } from './spoken_group'
import { Touchable } from './touchable'

interface ListRowProps {
  icon: IconName
  title: string
  subtitle: string
  /** Read by VoiceOver after the subtitle, when `children` shows a value. */
  spokenValue?: string
  isCompact?: boolean
  onPress?: () => void
  children?: ReactNode
}

/** An icon, two lines of text, and a control or value at the end. */
export function ListRow({
  icon,
  title,
  subtitle,
  spokenValue,
  isCompact,
  onPress,
  children
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText()
  const content = (
    <AdaptiveRow style={isCompact ? styles.compactRow : styles.row}>
      {!isLargeText && <IconTile name={icon} />}
      <RowFill>
        <SpokenGroup accessible={!onPress}>
          <AppText weight="medium">{title}</AppText>
          <AppText size="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </SpokenGroup>
      </RowFill>
      {children}
    </AdaptiveRow>
  )
  if (!onPress) return content
  return (
    <Touchable
      aria-label={joinSpoken([title, subtitle, spokenValue])}
      onPress={onPress}
    >
      {content}
    </Touchable>
  )
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  compactRow: { paddingVertical: 6 },
  card: { paddingVertical: spacing.xs }
})
