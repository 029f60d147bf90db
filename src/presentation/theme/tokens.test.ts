import { avatarColors, darkColors, lightColors } from './tokens'

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** The WCAG 2 contrast ratio. */
function getContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(
    (color) => getLuminance(color) + 0.05
  )
  return Math.max(...luminances) / Math.min(...luminances)
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceMuted',
    'primaryContainer',
    'expiringSoonContainer'
  ],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  primary: ['background', 'surface', 'primaryContainer'],
  onHeader: ['header'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  protectedText: ['surface', 'protectedContainer'],
  expiringSoonText: ['surface', 'expiringSoonContainer', 'highlight'],
  overdueText: ['background', 'surface', 'overdueContainer'],
  noRecordText: ['surface', 'noRecordContainer']
}

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([text, backgrounds]) => backgrounds.map((background) => [text, background])
)

describe.each([
  ['light', lightColors],
  ['dark', darkColors]
])('the %s colors', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background])
      ).toBeGreaterThanOrEqual(4.5)
    }
  )

  test.each([
    'inputBorder',
    'protectedFill',
    'expiringSoonFill',
    'overdueFill'
  ])('the shape color %s has a contrast of at least 3 on a card', (name) => {
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(3)
  })
})

test.each(avatarColors.backgrounds)(
  'the species icon is legible on %s',
  (background) => {
    expect(getContrast(avatarColors.icon, background)).toBeGreaterThanOrEqual(
      4.5
    )
  }
)
