import type { Coverage } from '../domain/protection'
import { getNotificationId, type PlannedReminder } from '../domain/reminder'
import type { Language } from '../domain/settings'
import { formatDate, formatDateNear } from '../i18n/date_formats'
import { getTranslator } from '../i18n/translator'
import type { NotificationRequest } from '../services/notifier/notifier'

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>

/**
 * The body states what was last logged, because a closed app does not learn of
 * a dose that was logged on another device.
 */
function createNotificationText(
  { coverType, treatment, expiryDate }: Coverage,
  name: string,
  language: Language
): NotificationText {
  const t = getTranslator(language)
  return {
    title: t(`notification.title.${coverType}`, {
      name,
      date: formatDate(expiryDate, language, 'short')
    }),
    body: t('notification.body', {
      product: treatment.productNameSnapshot,
      date: formatDateNear(treatment.givenDate, expiryDate, language)
    })
  }
}

/** Each log reconciles up to 60 reminders, and changes the coverages of one pet. */
const textCache = new WeakMap<
  Coverage,
  { key: string; text: NotificationText }
>()

export function createNotificationRequest(
  { pet, coverage, fireAt }: PlannedReminder,
  options: { language: Language; timeZone: string; hasSound: boolean }
): NotificationRequest {
  const { language, timeZone, hasSound } = options
  const key = `${language} ${pet.name}`
  const cached = textCache.get(coverage)
  const text =
    cached?.key === key
      ? cached.text
      : createNotificationText(coverage, pet.name, language)
  textCache.set(coverage, { key, text })
  return {
    id: getNotificationId(pet.id, coverage.coverType),
    petId: pet.id,
    dueDate: coverage.expiryDate,
    fireAt,
    timeZone,
    hasSound,
    ...text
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
