import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode
} from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme
} from 'react-native-paper'
import { memoizeByIdentity } from '../../domain/memoize'
import { useAppState, useServices } from '../hooks/use_app_store'
import { darkColors, lightColors, radii, type Colors } from './tokens'

export type ColorScheme = 'light' | 'dark'

const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors
}

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    roundness: radii.card,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      outline: colors.inputBorder,
      error: colors.overdueText,
      backdrop: colors.backdrop
    }
  }
}

const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, lightColors),
  dark: createPaperTheme(MD3DarkTheme, darkColors)
}

const ColorSchemeContext = createContext<ColorScheme>('light')

export function ThemeProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const theme = useAppState((state) => state.settings.theme)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? systemScheme : theme
  const { device } = useServices()
  useEffect(() => device.setNativeTheme(theme), [device, theme])

  return (
    <ColorSchemeContext value={scheme}>
      <PaperProvider theme={PAPER_THEMES[scheme]}>{children}</PaperProvider>
    </ColorSchemeContext>
  )
}

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext)
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()]
}

/** Returns a hook that gives the style sheet for the current colors. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles
): () => Styles {
  const getStyles = memoizeByIdentity((colors: Colors) =>
    StyleSheet.create(defineStyles(colors))
  )
  return function useStyles() {
    return getStyles(useColors())
  }
}
