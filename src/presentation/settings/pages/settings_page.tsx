import type { ReactElement } from 'react'
import {
  LANGUAGES,
  THEMES,
  type Language,
  type Settings
} from '../../../domain/settings'
import { updateSettings } from '../../../store/settings_actions'
import { AppBanners } from '../../components/app_banners'
import { Card } from '../../components/layout'
import { Screen, ScrollBody } from '../../components/screen'
import { useAction } from '../../hooks/use_action'
import { useAppState, useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { AppSettings } from '../components/app_settings'
import { ReminderSettings } from '../components/reminder_settings'
import { SegmentedControl } from '../components/segmented_control'

/** Each language is named in itself, so that its speakers can find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français'
}

export function SettingsPage(): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const runAction = useAction()
  const settings = useAppState((state) => state.settings)

  function changeSettings(changes: Partial<Settings>): void {
    void runAction(() => updateSettings(store, changes))
  }

  return (
    <Screen title={t('tabs.settings')}>
      <ScrollBody>
        <AppBanners />
        <ReminderSettings />
        <Card>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES}
            value={settings.language}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            onChange={(language) => changeSettings({ language })}
          />
          <SegmentedControl
            label={t('settings.theme')}
            options={THEMES}
            value={settings.theme}
            getLabel={(theme) => t(`settings.themes.${theme}`)}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Card>
        <AppSettings />
      </ScrollBody>
    </Screen>
  )
}
