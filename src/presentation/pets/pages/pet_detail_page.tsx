import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { findHistory } from '../../../store/app_state'
import { EmptyState } from '../../components/empty_state'
import { Screen } from '../../components/screen'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { PetPageProps } from '../../navigation/with_pet_history'
import { HistoryList } from '../../treatments/components/history_list'
import { LogTreatmentFooter } from '../../treatments/components/log_treatment_footer'
import { useEditGate } from '../../unlock/use_unlock_gate'
import { PetDetailHeader } from '../components/pet_detail_header'

/** Past this offset the name has scrolled away, and the header bar shows it. */
const TITLE_SCROLL_OFFSET = 56

export function PetDetailPage({
  history,
  navigation
}: PetPageProps<'PetDetail'>): ReactElement {
  const { id: petId, name } = history.pet
  const { t } = useLocale()
  const runEdit = useEditGate()
  const isFocused = useIsFocused()
  const isDeleted = useAppState((state) => !findHistory(state, petId))
  const [isScrolled, setIsScrolled] = useState(false)

  useEffect(() => {
    if (isDeleted && isFocused) navigation.popTo('Tabs')
  }, [isDeleted, isFocused, navigation])

  return (
    <Screen
      title={isScrolled ? name : undefined}
      backButton="back"
      actions={[
        {
          label: t('export.action'),
          icon: 'export-variant',
          onPress: () => navigation.navigate('Export', { petId })
        },
        {
          label: t('petEditor.editTitle'),
          icon: 'pencil-outline',
          onPress: () =>
            runEdit(petId, () => navigation.navigate('PetEditor', { petId }))
        }
      ]}
      footer={<LogTreatmentFooter petId={petId} />}
    >
      <HistoryList
        history={history}
        header={<PetDetailHeader history={history} />}
        emptyState={
          <EmptyState
            icon="pill"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage', { name })}
          />
        }
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      />
    </Screen>
  )
}
