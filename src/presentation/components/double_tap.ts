import type { GestureResponderEvent } from 'react-native'

const MAX_INTERVAL_MILLISECONDS = 350
const MAX_DISTANCE = 24

let lastTap = { timestamp: -Infinity, x: 0, y: 0 }

/** Records a tap, and returns whether it repeats the previous one, on any control. */
export function recordTap({
  nativeEvent,
  timeStamp
}: GestureResponderEvent): boolean {
  const tap = {
    // The time of the touch: rendering after the first tap delays this handler.
    timestamp: timeStamp,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY
  }
  const isDoubleTap =
    Math.abs(tap.timestamp - lastTap.timestamp) <= MAX_INTERVAL_MILLISECONDS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) <= MAX_DISTANCE
  lastTap = tap
  return isDoubleTap
}
