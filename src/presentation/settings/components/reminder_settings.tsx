import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Switch } from 'react-native-paper'
import { MAX_LEAD_DAYS, MIN_LEAD_DAYS } from '../../../domain/settings'
import { stepLeadDays, updateSettings } from '../../../store/settings_actions'
import { AppText } from '../../components/app_text'
import { IconButton } from '../../components/button'
import { ListCard, ListRow } from '../../components/list_row'
import { useAction } from '../../hooks/use_action'
import { useAppState, useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { spacing } from '../../theme/tokens'

export function ReminderSettings(): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const store = useAppStore()
  const runAction = useAction()
  const { leadDays, remindersOn } = useAppState((state) => state.settings)

  async function changeLeadDays(step: number): Promise<void> {
    await stepLeadDays(store, step)
    const count = store.getState().settings.leadDays
    store.services.screenReader.announceMessage(t('common.dayCount', { count }))
  }

  return (
    <ListCard>
      <ListRow
        icon="bell-outline"
        title={t('settings.reminders')}
        subtitle={t(
          remindersOn ? 'settings.reminderTime' : 'settings.remindersOff'
        )}
      >
        {/* On iOS, Switch ignores `aria-label` and aligns itself to the top. */}
        <View>
          <Switch
            accessibilityLabel={t('settings.reminders')}
            value={remindersOn}
            onValueChange={(value) =>
              runAction(() => updateSettings(store, { remindersOn: value }))
            }
          />
        </View>
      </ListRow>
      {/* It stays enabled without reminders, because it also sets Expiring Soon. */}
      <ListRow
        icon="calendar-clock"
        title={t('settings.leadDays')}
        subtitle={t('settings.leadDaysHint')}
      >
        <View style={styles.stepper}>
          <IconButton
            label={t('settings.decreaseDays')}
            icon="minus"
            iconSize={20}
            disabled={leadDays <= MIN_LEAD_DAYS}
            style={styles.stepButton}
            onPress={() => runAction(() => changeLeadDays(-1))}
          />
          <AppText
            size="heading"
            weight="semibold"
            isCentered
            style={styles.value}
          >
            {leadDays}
          </AppText>
          <IconButton
            label={t('settings.increaseDays')}
            icon="plus"
            iconSize={20}
            disabled={leadDays >= MAX_LEAD_DAYS}
            style={styles.stepButton}
            onPress={() => runAction(() => changeLeadDays(1))}
          />
        </View>
      </ListRow>
    </ListCard>
  )
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepButton: { backgroundColor: colors.primaryContainer },
  value: { minWidth: 24 }
}))
