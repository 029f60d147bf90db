import { memoizeByIdentity } from '../domain/memoize'
import type { Coverage } from '../domain/protection'
import { getNotificationId, type PlannedReminder } from '../domain/reminder'
import type { Language } from '../domain/settings'
import { formatDateNear } from '../i18n/date_formats'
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
      date: formatDateNear(expiryDate, expiryDate, language)
    }),
    body: t('notification.body', {
      product: treatment.productNameSnapshot,
      date: formatDateNear(treatment.givenDate, expiryDate, language)
    })
  }
}

/** Each log reconciles up to 60 reminders, and changes the coverages of one pet. */
const getTextCache = memoizeByIdentity<Coverage, Map<string, NotificationText>>(
  () => new Map()
)

export function createNotificationRequest(
  { pet, coverage, fireAt }: PlannedReminder,
  options: { language: Language; timeZone: string; hasSound: boolean }
): NotificationRequest {
  const { language, timeZone, hasSound } = options
  const textCache = getTextCache(coverage)
  const cacheKey = `${language} ${pet.name}`
  const text =
    textCache.get(cacheKey) ??
    createNotificationText(coverage, pet.name, language)
  textCache.set(cacheKey, text)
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
