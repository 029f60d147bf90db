export const lightColors = {
  background: '#FFF8EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F7F2EA',
  divider: '#ECE5DA',
  inputBorder: '#8494A1',
  header: '#1E6A99',
  onHeader: '#FFFFFF',
  primary: '#1E6A99',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F1FA',
  onPrimaryContainer: '#175A84',
  text: '#17394F',
  textSecondary: '#55697A',
  protectedText: '#0B6B57',
  protectedContainer: '#DFF6EE',
  protectedFill: '#129C80',
  expiringSoonText: '#8A4B00',
  expiringSoonContainer: '#FFEFD6',
  expiringSoonFill: '#D57A00',
  overdueText: '#B3261E',
  overdueContainer: '#FDE5E2',
  overdueFill: '#D93A30',
  noRecordText: '#55697A',
  noRecordContainer: '#EEF1F4',
  noRecordFill: '#C3CDD6',
  inverseSurface: '#17394F',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#B9DFF6',
  backdrop: '#07131BA6',
  shadow: '#5C431A14',
  highlight: '#FFE2AD'
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0F1B24',
  surface: '#182934',
  surfaceMuted: '#203542',
  divider: '#2A3F4D',
  inputBorder: '#6B8394',
  header: '#15394F',
  onHeader: '#FFFFFF',
  primary: '#8CC8EE',
  onPrimary: '#0B2638',
  primaryContainer: '#1D4059',
  onPrimaryContainer: '#B9DFF6',
  text: '#EAF2F7',
  textSecondary: '#A3B6C3',
  protectedText: '#7FE0C5',
  protectedContainer: '#123D36',
  protectedFill: '#2EC4A2',
  expiringSoonText: '#FFCB80',
  expiringSoonContainer: '#45310F',
  expiringSoonFill: '#F5A524',
  overdueText: '#FFB0A8',
  overdueContainer: '#4D2220',
  overdueFill: '#F2685E',
  noRecordText: '#A3B6C3',
  noRecordContainer: '#253945',
  noRecordFill: '#4A6272',
  inverseSurface: '#EAF2F7',
  onInverseSurface: '#0F1B24',
  inversePrimary: '#175A84',
  backdrop: '#000000A6',
  shadow: '#00000033',
  highlight: '#5A3D0B'
}

export const avatarColors = {
  backgrounds: ['#FBD3A5', '#D9CCFA', '#B5E3CE', '#BBDFF7', '#F9C9CD'],
  icon: '#17394F'
} as const

export const fonts = {
  regular: 'Prompt_400Regular',
  medium: 'Prompt_500Medium',
  semibold: 'Prompt_600SemiBold'
} as const

export const fontSizes = {
  display: 26,
  title: 22,
  heading: 18,
  body: 16,
  label: 15,
  caption: 13,
  tab: 12
} as const

export const LINE_HEIGHT_RATIO = 1.4

/** Text stops growing where a ten-letter word would no longer fit on a line. */
export const MAX_FONT_SIZE_PER_WIDTH = 0.12

/** The largest text size multiplier in the parts of a page that do not scroll. */
export const FONT_SCALE_LIMITS = { navigation: 1.35, action: 2 } as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const radii = {
  field: 12,
  card: 16,
  header: 24,
  sheet: 28,
  full: 999
} as const

export const MIN_TOUCH_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
