import { useEffect, useRef, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { useServices } from '../hooks/use_app_store'
import { useLanguage } from '../hooks/use_locale'

/** VoiceOver ignores a view that is still transparent or off screen. */
const FOCUS_DELAY_MILLISECONDS = 400

interface SpokenGroupProps extends ViewProps {
  /** Moves VoiceOver to the group when it appears. */
  shouldTakeFocus?: boolean
}

/** VoiceOver reads the children as one element, in the app's language. */
export function SpokenGroup({
  shouldTakeFocus,
  ...viewProps
}: SpokenGroupProps): ReactElement {
  const { screenReader } = useServices()
  const viewRef = useRef<View>(null)

  useEffect(() => {
    if (!shouldTakeFocus) return
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.focusView(viewRef.current)
    }, FOCUS_DELAY_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [screenReader, shouldTakeFocus])

  return (
    <View
      ref={viewRef}
      accessible
      accessibilityLanguage={useLanguage()}
      {...viewProps}
    />
  )
}
