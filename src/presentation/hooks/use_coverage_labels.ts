import type { CoverType } from '../../domain/product'
import {
  getProtection,
  type Coverage,
  type ProtectionStatus
} from '../../domain/protection'
import { formatDateNear } from '../../i18n/date_formats'
import { formatDaysLeft, joinSpoken } from '../../i18n/labels'
import { useStatusOptions } from './use_app_store'
import { useLocale } from './use_locale'

/** Keeps the meter visible on the due date itself. */
const MIN_PROTECTED_FRACTION = 0.04

export interface CoverageLabels {
  status: ProtectionStatus
  /** The part of the protection that remains, from 0 to 1. */
  fraction: number
  /** "33 days left", or "No record". */
  daysText: string
  /** "Feb 12". Undefined without a record, as are the next two. */
  dateText?: string
  /** "Until Feb 12" or "Ended Jan 7". */
  untilText?: string
  /** "Next due Feb 12" or "Was due Jan 7". */
  dueText?: string
  /** The whole status as one sentence, for VoiceOver. */
  spokenText: string
}

/** Returns a function that describes one cover type as of today. */
export function useCoverageLabels(): (
  coverType: CoverType,
  coverage: Coverage | undefined
) => CoverageLabels {
  const { t, language } = useLocale()
  const options = useStatusOptions()

  return (coverType, coverage) => {
    const coverText = t(`coverType.${coverType}`)
    if (!coverage) {
      const daysText = t('status.noRecord')
      const spokenText = joinSpoken([coverText, daysText])
      return { status: 'noRecord', fraction: 0, daysText, spokenText }
    }
    const { treatment, expiryDate } = coverage
    const { status, daysLeft } = getProtection(expiryDate, options)
    const isOverdue = status === 'overdue'
    const date = formatDateNear(expiryDate, options.today, language)
    const daysText = formatDaysLeft(t, daysLeft)
    const untilText = t(isOverdue ? 'due.ended' : 'due.until', { date })
    const fraction = Math.min(1, daysLeft / treatment.protectionDaysSnapshot)
    return {
      status,
      fraction: isOverdue ? 0 : Math.max(MIN_PROTECTED_FRACTION, fraction),
      daysText,
      dateText: date,
      untilText,
      dueText: t(isOverdue ? 'due.past' : 'due.next', { date }),
      spokenText: joinSpoken([
        coverText,
        t(`status.${status}`),
        untilText,
        daysText,
        treatment.productNameSnapshot
      ])
    }
  }
}
