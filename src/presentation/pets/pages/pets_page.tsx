import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { canAddPet } from '../../../domain/entitlement'
import { sortBySoonestDue } from '../../../domain/protection'
import { AppBanners } from '../../components/app_banners'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Icon } from '../../components/icon'
import { Column } from '../../components/layout'
import { PageList } from '../../components/page_list'
import { Screen, ScrollBody } from '../../components/screen'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { useQuickLog } from '../../treatments/use_quick_log'
import { useUnlockGate } from '../../unlock/use_unlock_gate'
import { HouseholdSummary } from '../components/household_summary'
import { PetCard } from '../components/pet_card'

function NoPets({ onAddPet }: { onAddPet: () => void }): ReactElement {
  const { t } = useLocale()
  return (
    <ScrollBody>
      <AppBanners />
      <EmptyState title={t('pets.emptyTitle')} message={t('pets.emptyMessage')}>
        <Button icon="plus" label={t('pets.emptyAction')} onPress={onAddPet} />
        <View style={styles.privacy}>
          <Icon name="lock-outline" size={16} />
          <AppText size="caption" color="textSecondary" isCentered>
            {t('pets.privacy')}
          </AppText>
        </View>
      </EmptyState>
    </ScrollBody>
  )
}

function PetList(): ReactElement {
  const histories = useAppState((state) => state.histories)
  const { logAgain, pinnedHistories } = useQuickLog()
  const cards = sortBySoonestDue(pinnedHistories ?? histories).flatMap(
    (pinnedHistory) => {
      const history = histories.find(
        ({ pet }) => pet.id === pinnedHistory.pet.id
      )
      return history ? { history, pinnedHistory } : []
    }
  )

  return (
    <PageList
      data={cards}
      keyExtractor={({ history }) => history.pet.id}
      ListHeaderComponent={
        <>
          <HouseholdSummary />
          <Column>
            <AppBanners hasMargin />
          </Column>
        </>
      }
      renderCard={(card) => <PetCard {...card} onLog={logAgain} />}
    />
  )
}

export function PetsPage(): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  const runGated = useUnlockGate()
  const isAddAllowed = useAppState(canAddPet)
  const hasPets = useAppState((state) => state.histories.length > 0)

  function openNewPet(): void {
    runGated(isAddAllowed, () => navigation.navigate('PetEditor', {}))
  }

  return (
    <Screen
      title={t('tabs.pets')}
      actions={[{ label: t('pets.addPet'), icon: 'plus', onPress: openNewPet }]}
    >
      {hasPets ? <PetList /> : <NoPets onAddPet={openNewPet} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs
  }
})
