import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import type { ProtectionStatus } from '../../../domain/protection'
import {
  getNowPosition,
  isOnAxis,
  type TimelineBar,
  type TimelineRow
} from '../../../domain/timeline'
import { Icon } from '../../components/icon'
import { useAppState } from '../../hooks/use_app_store'
import { useColors } from '../../theme/theme'

const TRACK_HEIGHT = 22
const BAR_HEIGHT = 12
const BAR_SHAPE = {
  y: (TRACK_HEIGHT - BAR_HEIGHT) / 2,
  height: BAR_HEIGHT,
  rx: BAR_HEIGHT / 2
}

// Fractions of the axis.
const BAR_GAP = 0.006
/** A bar that leaves the axis ends this far outside it, so its end is square. */
const OVERHANG = 0.05

function toPercent(position: number): string {
  return `${position * 100}%`
}

function getBarExtent(
  bar: TimelineBar,
  gap: number
): { x: string; width: string } {
  const start = bar.start < 0 ? -OVERHANG : bar.start
  const end = bar.end > 1 ? 1 + OVERHANG : bar.end
  return { x: toPercent(start), width: toPercent(end - start - gap) }
}

interface TimelineTrackProps {
  row: TimelineRow
  status: ProtectionStatus
}

export function TimelineTrack({
  row: { current, others },
  status
}: TimelineTrackProps): ReactElement {
  const colors = useColors()
  const nowX = toPercent(useAppState((state) => getNowPosition(state.now)))
  const isVisible = isOnAxis(current)
  // On the bar the arrow marks a cut; without the bar it points to the dose.
  const arrowColor = isVisible ? 'surface' : (`${status}Fill` as const)

  return (
    <View aria-hidden>
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.surfaceMuted} />
        {others.map((bar) => (
          <Rect
            key={bar.treatmentId}
            testID="earlier-bar"
            {...BAR_SHAPE}
            {...getBarExtent(bar, BAR_GAP)}
            fill={colors.noRecordFill}
          />
        ))}
        {isVisible && (
          <Rect
            testID="current-bar"
            {...BAR_SHAPE}
            {...getBarExtent(current, 0)}
            fill={colors[`${status}Fill`]}
          />
        )}
        <Line
          testID="now-line"
          x1={nowX}
          x2={nowX}
          y1={1}
          y2={TRACK_HEIGHT - 1}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {current.start < 0 && (
        <View testID="earlier-marker" style={[styles.marker, styles.left]}>
          <Icon
            name="chevron-double-left"
            color={arrowColor}
            size={isVisible ? 14 : 20}
          />
        </View>
      )}
      {current.end > 1 && (
        <View testID="later-marker" style={[styles.marker, styles.right]}>
          <Icon
            name="chevron-double-right"
            color={arrowColor}
            size={isVisible ? 14 : 20}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    justifyContent: 'center'
  },
  left: { left: 0 },
  right: { right: 0 }
})
