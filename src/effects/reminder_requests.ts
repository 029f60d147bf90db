import { getNotificationId, type PlannedReminder } from '../domain/reminder'
import type { Language } from '../domain/settings'
import { formatDateNear } from '../i18n/date_formats'
import { getTranslator } from '../i18n/translator'
import type { NotificationRequest } from '../services/notifier/notifier'

/**
 * The body states what was last logged, because a closed app does not learn of
 * a dose that was logged on another device.
 */
export function createNotificationRequest(
  { pet, coverage, fireAt }: PlannedReminder,
  options: { language: Language; timeZone: string; hasSound: boolean }
): NotificationRequest {
  const { language, timeZone, hasSound } = options
  const { coverType, treatment, expiryDate } = coverage
  const t = getTranslator(language)
  return {
    id: getNotificationId(pet.id, coverType),
    petId: pet.id,
    dueDate: expiryDate,
    fireAt,
    timeZone,
    hasSound,
    title: t(`notification.title.${coverType}`, {
      name: pet.name,
      date: formatDateNear(expiryDate, expiryDate, language)
    }),
    body: t('notification.body', {
      product: treatment.productNameSnapshot,
      date: formatDateNear(treatment.givenDate, expiryDate, language)
    })
  }
}

/** Of one pet's notifications at the same time, only the first plays a sound. */
export function shouldPlaySound(
  plan: PlannedReminder[],
  index: number
): boolean {
  const current = plan[index]
  const previous = plan[index - 1]
  return previous?.pet !== current?.pet || previous?.fireAt !== current?.fireAt
}
