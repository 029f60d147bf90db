import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { PetHistory } from '../../../domain/pet_document'
import { getPetStatus } from '../../../domain/protection'
import { formatPetKind } from '../../../i18n/labels'
import { AppBanners } from '../../components/app_banners'
import { AppText } from '../../components/app_text'
import { IconButton } from '../../components/button'
import { HeaderBand } from '../../components/header'
import { Column, SplitRow } from '../../components/layout'
import { PetAvatar } from '../../components/pet_avatar'
import { PetHeading } from '../../components/pet_heading'
import { useStatusOptions } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens'
import { ReadOnlyNotice } from './read_only_notice'
import { StatusCard } from './status_card'

/** Everything above the history rows. */
export function PetDetailHeader({
  history
}: {
  history: PetHistory
}): ReactElement {
  const { pet, treatments } = history
  const { t } = useLocale()
  const styles = useStyles()
  const navigation = useNavigation()
  const status = getPetStatus(treatments, useStatusOptions())
  const avatar = (
    <View style={styles.avatarRing}>
      <PetAvatar pet={pet} size={68} />
    </View>
  )

  return (
    <>
      <HeaderBand>
        <PetHeading avatar={avatar} status={status}>
          <AppText
            role="heading"
            size="display"
            weight="semibold"
            color="onHeader"
          >
            {pet.name}
          </AppText>
          <AppText size="label" color="onHeader">
            {formatPetKind(t, pet)}
          </AppText>
        </PetHeading>
      </HeaderBand>
      <Column>
        <AppBanners hasMargin />
        <ReadOnlyNotice history={history} />
        <StatusCard treatments={treatments} />
        {treatments.length > 0 && (
          <SplitRow style={styles.historyHeading}>
            <AppText role="heading" size="heading" weight="semibold">
              {t('history.title')}
            </AppText>
            <IconButton
              label={t('history.search')}
              icon="magnify"
              style={styles.searchButton}
              onPress={() =>
                navigation.navigate('HistorySearch', { petId: pet.id })
              }
            />
          </SplitRow>
        )}
      </Column>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  avatarRing: {
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.onHeader
  },
  historyHeading: { minHeight: MIN_TOUCH_SIZE, marginVertical: spacing.xs },
  searchButton: { marginRight: -spacing.sm }
}))
