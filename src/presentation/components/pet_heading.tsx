import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ProtectionStatus } from '../../domain/protection'
import { useIsLargeText } from '../hooks/use_font_scale'
import { spacing } from '../theme/tokens'
import { AdaptiveRow, RowFill, SplitRow } from './layout'
import { StatusBadge } from './status_badge'

interface PetHeadingProps {
  avatar: ReactNode
  status: ProtectionStatus
  /** The name, and any line under it. */
  children: ReactNode
}

/** The badge moves under a long name instead of narrowing it. */
export function PetHeading({
  avatar,
  status,
  children
}: PetHeadingProps): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <AdaptiveRow>
      {avatar}
      <RowFill>
        <SplitRow style={styles.names}>
          <View style={isLargeText ? styles.stackedText : styles.text}>
            {children}
          </View>
          <StatusBadge status={status} />
        </SplitRow>
      </RowFill>
    </AdaptiveRow>
  )
}

const styles = StyleSheet.create({
  names: { rowGap: spacing.xs },
  text: { maxWidth: '100%' },
  stackedText: { width: '100%' }
})
