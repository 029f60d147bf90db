import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { Language } from '../../domain/settings'
import { i18n } from '../../i18n/translator'
import { useAppState } from './use_app_store'

export interface Locale {
  t: TFunction
  language: Language
}

export function useLanguage(): Language {
  return useAppState((state) => state.settings.language)
}

export function useLocale(): Locale {
  const language = useLanguage()
  const { t } = useTranslation('translation', { i18n, lng: language })
  return { t, language }
}
