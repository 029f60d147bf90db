import { useContext, useMemo, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View, type ViewProps } from 'react-native'
import { useServices } from '../hooks/use_app_store'
import { TextScaleContext } from '../hooks/use_font_scale'
import { FONT_SCALE_LIMITS, MAX_FONT_SIZE_PER_WIDTH } from '../theme/tokens'

export function TextScaleProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const fontScale = useServices().device.useFontScale()
  const maxFontSize = useWindowDimensions().width * MAX_FONT_SIZE_PER_WIDTH
  const textScale = useMemo(
    () => ({ fontScale, maxFontSize }),
    [fontScale, maxFontSize]
  )
  return <TextScaleContext value={textScale}>{children}</TextScaleContext>
}

interface PinnedViewProps extends ViewProps {
  kind: keyof typeof FONT_SCALE_LIMITS
}

/** A view that does not scroll away. Its text grows less, to leave room for the page. */
export function PinnedView({
  kind,
  ...viewProps
}: PinnedViewProps): ReactElement {
  const { fontScale, maxFontSize } = useContext(TextScaleContext)
  const textScale = useMemo(
    () => ({
      fontScale: Math.min(fontScale, FONT_SCALE_LIMITS[kind]),
      maxFontSize
    }),
    [fontScale, maxFontSize, kind]
  )
  return (
    <TextScaleContext value={textScale}>
      <View testID={`pinned-${kind}`} {...viewProps} />
    </TextScaleContext>
  )
}
