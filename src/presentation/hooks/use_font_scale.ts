import { createContext, useContext } from 'react'

export const MAX_ROW_LAYOUT_FONT_SCALE = 1.3

export interface TextScale {
  /** The system's text size multiplier, after any limit. */
  fontScale: number
  /** No text grows past this size, in points. */
  maxFontSize: number
}

export const TextScaleContext = createContext<TextScale>({
  fontScale: 1,
  maxFontSize: Infinity
})

export function useFontScale(): number {
  return useContext(TextScaleContext).fontScale
}

/** Returns the `maxFontSizeMultiplier` for text of `fontSize` points. */
export function useMaxFontScale(fontSize: number): number {
  const { fontScale, maxFontSize } = useContext(TextScaleContext)
  return Math.max(1, Math.min(fontScale, maxFontSize / fontSize))
}

/** When true, content that is normally side by side is stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_ROW_LAYOUT_FONT_SCALE
}
