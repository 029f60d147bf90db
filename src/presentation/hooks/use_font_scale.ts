import { createContext, useContext } from 'react'

const MAX_ROW_LAYOUT_FONT_SCALE = 1.3

export const FontScaleContext = createContext(1)

export function useFontScale(): number {
  return useContext(FontScaleContext)
}

/** When true, content that is normally side by side is stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_ROW_LAYOUT_FONT_SCALE
}
