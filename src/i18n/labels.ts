import type { TFunction } from 'i18next'
import type { Pet } from '../domain/pet'
import type { CoverType } from '../domain/product'
import { en } from './en'

/** Joins the parts of a subtitle, and skips absent ones. */
export function joinDetails(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the parts of an accessibility label. VoiceOver pauses at a comma. */
export function joinSpoken(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ')
}

export function formatDaysLeft(t: TFunction, daysLeft: number): string {
  if (daysLeft === 0) return t('due.today')
  return daysLeft > 0
    ? t('due.daysLeft', { count: daysLeft })
    : t('due.daysLate', { count: -daysLeft })
}

export function formatCovers(t: TFunction, covers: CoverType[]): string {
  return joinDetails(covers.map((coverType) => t(`coverType.${coverType}`)))
}

export function formatPetKind(t: TFunction, pet: Pet): string {
  return joinDetails([t(`species.${pet.species}`), pet.breed])
}

function hasLabelNote(id: string): id is keyof typeof en.labelNotes {
  return Object.keys(en.labelNotes).includes(id)
}

export function getLabelNote(
  t: TFunction,
  productId: string
): string | undefined {
  return hasLabelNote(productId) ? t(`labelNotes.${productId}`) : undefined
}
