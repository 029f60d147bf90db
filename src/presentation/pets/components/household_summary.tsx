import type { ReactElement } from 'react'
import type { PetHistory } from '../../../domain/pet_document'
import {
  areAllProtected,
  findNextDue,
  getProtection,
  sortBySoonestDue,
  type StatusOptions
} from '../../../domain/protection'
import { formatDateNear } from '../../../i18n/date_formats'
import { AppText } from '../../components/app_text'
import { HeaderBand } from '../../components/header'
import { useAppState, useStatusOptions } from '../../hooks/use_app_store'
import { useLocale, type Locale } from '../../hooks/use_locale'

function describePet(
  { pet: { name }, treatments }: PetHistory,
  options: StatusOptions,
  { t, language }: Locale
): string {
  const nextDue = findNextDue(treatments)
  if (!nextDue) return t('summary.noRecord', { name })
  const { status, daysLeft } = getProtection(nextDue.expiryDate, options)
  if (daysLeft < 0) return t('summary.overdue', { name, count: -daysLeft })
  if (daysLeft === 0) return t('summary.dueToday', { name })
  if (status === 'expiringSoon')
    return t('summary.dueSoon', { name, count: daysLeft })
  const date = formatDateNear(nextDue.expiryDate, options.today, language)
  return t('summary.protected', { name, date })
}

function getSummaryLines(
  histories: PetHistory[],
  options: StatusOptions,
  locale: Locale
): string[] {
  const { t, language } = locale
  const [first, second] = sortBySoonestDue(histories)
  if (!first) return []
  const nextDue = findNextDue(first.treatments)
  if (nextDue && areAllProtected(histories, options)) {
    const date = formatDateNear(nextDue.expiryDate, options.today, language)
    return [
      t('summary.allProtected'),
      t('due.nextPet', { name: first.pet.name, date })
    ]
  }
  const detail = second
    ? describePet(second, options, locale)
    : (nextDue?.treatment.productNameSnapshot ?? t('summary.firstDoseHint'))
  return [describePet(first, options, locale), detail]
}

/** Answers "what is due next?" in two lines. */
export function HouseholdSummary(): ReactElement {
  const histories = useAppState((state) => state.histories)
  const [headline, detail] = getSummaryLines(
    histories,
    useStatusOptions(),
    useLocale()
  )
  return (
    <HeaderBand>
      <AppText size="title" weight="semibold" color="onHeader">
        {headline}
      </AppText>
      <AppText size="label" color="onHeader">
        {detail}
      </AppText>
    </HeaderBand>
  )
}
