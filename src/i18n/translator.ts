// Hermes has no Intl.PluralRules, and i18next would apply English rules to French.
import 'intl-pluralrules'
import { createInstance, type TFunction } from 'i18next'
import type { Language } from '../domain/settings'
import { en } from './en'
import { fr } from './fr'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  // Text is not HTML here. The report escapes its own output.
  interpolation: { escapeValue: false }
})

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language)
}
