import type { ImageProps } from '@expo/ui/swift-ui'
import { joinSpoken } from '../i18n/labels'
import { getAvatarColor } from '../presentation/theme/avatar_color'
import {
  avatarColors,
  darkColors,
  lightColors,
  type ColorName,
  type Colors
} from '../presentation/theme/tokens'
import type {
  WidgetPet,
  WidgetSnapshot,
  WidgetState
} from '../services/widget/widget'
import { createWidgetUrl } from '../services/widget/widget_links'

type SymbolName = NonNullable<ImageProps['systemName']>

interface WidgetColors {
  background: string
  symbol: string
  name: string
  title: string
  detail: string
}

/**
 * The app group stores these as a property list, which has no null, so an
 * absent value is an empty string.
 */
export interface WidgetProps {
  symbolName: SymbolName
  petName: string
  avatarColor: string
  photoUri: string
  title: string
  isStatusTitle: boolean
  detail: string
  spokenText: string
  url: string
  lightColors: WidgetColors
  darkColors: WidgetColors
}

/** The states without an entry have a smaller title in the text color. */
const STATUS_TITLE_COLORS: Partial<Record<WidgetState, ColorName>> = {
  overdue: 'overdueText',
  expiringSoon: 'expiringSoonText',
  protected: 'protectedText',
  allProtected: 'protectedText'
}

function getSymbolName(state: WidgetState, pet?: WidgetPet): SymbolName {
  if (pet) return `${pet.species}.fill`
  if (state === 'allProtected') return 'checkmark.shield.fill'
  return state === 'locked' ? 'lock' : 'pawprint.fill'
}

function selectColors(
  { state, pet }: WidgetSnapshot,
  colors: Colors
): WidgetColors {
  const stateSymbolColor =
    state === 'allProtected' ? colors.protectedFill : colors.primary
  return {
    background: colors.background,
    symbol: pet ? avatarColors.icon : stateSymbolColor,
    name: colors.text,
    title: colors[STATUS_TITLE_COLORS[state] ?? 'text'],
    detail: colors.textSecondary
  }
}

/** Resolves the design tokens, which the layout cannot import. */
export function createWidgetProps(
  snapshot: WidgetSnapshot,
  photoUri = ''
): WidgetProps {
  const { state, pet, title, detail = '', link } = snapshot
  return {
    symbolName: getSymbolName(state, pet),
    petName: pet?.name ?? '',
    avatarColor: pet ? getAvatarColor(pet.id) : '',
    photoUri: pet ? photoUri : '',
    title,
    isStatusTitle: state in STATUS_TITLE_COLORS,
    detail,
    spokenText: joinSpoken([pet?.name, title, detail]),
    url: createWidgetUrl(link),
    lightColors: selectColors(snapshot, lightColors),
    darkColors: selectColors(snapshot, darkColors)
  }
}
