import type { RecordMetadata } from './record'

export const LANGUAGES = ['en', 'fr'] as const
export type Language = (typeof LANGUAGES)[number]

export const THEMES = ['system', 'light', 'dark'] as const
export type Theme = (typeof THEMES)[number]

export const MIN_LEAD_DAYS = 1
export const MAX_LEAD_DAYS = 14

export interface Settings {
  leadDays: number
  remindersOn: boolean
  language: Language
  theme: Theme
}

/** Exists only after the owner changes a setting, so defaults never sync. */
export interface SettingsRecord
  extends RecordMetadata<'settings'>, Omit<Settings, 'language'> {
  /** Absent until the owner chooses one; the device's language applies. */
  language?: Language
  deleted: false
}

export const DEFAULT_SETTINGS_RECORD: SettingsRecord = {
  kind: 'settings',
  id: 'settings',
  updatedAt: 0,
  deleted: false,
  leadDays: 3,
  remindersOn: true,
  theme: 'system'
}

export function resolveSettings(
  record: SettingsRecord | undefined,
  deviceLanguage: Language
): Settings {
  const { leadDays, remindersOn, language, theme } =
    record ?? DEFAULT_SETTINGS_RECORD
  return { leadDays, remindersOn, theme, language: language ?? deviceLanguage }
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  const isSupported = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code)
  return languageCodes.find(isSupported) ?? 'en'
}
