import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/app_text'
import { ListCard, ListRow } from '../../components/list_row'
import { ParasolIllustration } from '../../components/parasol_illustration'
import { Screen, ScrollBody } from '../../components/screen'
import { useServices } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'

const TOPICS = [
  { name: 'privacy', icon: 'lock-outline' },
  { name: 'advice', icon: 'stethoscope' },
  { name: 'products', icon: 'pill' }
] as const

export function AboutPage(): ReactElement {
  const { t } = useLocale()
  const { appVersion } = useServices().device
  return (
    <Screen title={t('about.title')} backButton="back">
      <ScrollBody>
        <View style={styles.heading}>
          <ParasolIllustration width={190} />
          <AppText size="display" weight="semibold">
            Pawrasol
          </AppText>
          <AppText size="label" color="textSecondary" isCentered>
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <ListCard>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`about.${name}.title`)}
              subtitle={t(`about.${name}.detail`)}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.sm }
})
