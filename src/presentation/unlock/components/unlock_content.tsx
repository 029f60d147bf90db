import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { ListRow } from '../../components/list_row'
import { ParasolIllustration } from '../../components/parasol_illustration'
import { SpokenGroup } from '../../components/spoken_group'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { PurchaseControls } from './purchase_controls'

const BENEFITS = [
  { name: 'pets', icon: 'paw' },
  { name: 'export', icon: 'file-document-outline' },
  { name: 'widget', icon: 'widgets-outline' }
] as const

interface UnlockContentProps {
  isUnlocked: boolean
  onContinue: () => void
}

export function UnlockContent({
  isUnlocked,
  onContinue
}: UnlockContentProps): ReactElement {
  const { t } = useLocale()
  const title = t(isUnlocked ? 'unlock.thanks' : 'unlock.title')

  return (
    <>
      <SpokenGroup key={title} shouldTakeFocus style={styles.heading}>
        <ParasolIllustration width={170} />
        <AppText role="heading" size="title" weight="semibold" isCentered>
          {title}
        </AppText>
        <AppText size="label" color="textSecondary" isCentered>
          {t(isUnlocked ? 'unlock.thanksDetail' : 'unlock.subtitle')}
        </AppText>
      </SpokenGroup>
      <View>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            isCompact
            icon={isUnlocked ? 'check' : icon}
            title={t(`unlock.benefits.${name}.title`)}
            subtitle={t(`unlock.benefits.${name}.detail`)}
          />
        ))}
      </View>
      {isUnlocked ? (
        <Button label={t('unlock.continue')} onPress={onContinue} />
      ) : (
        <PurchaseControls />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs }
})
