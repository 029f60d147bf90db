import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { hasAnyTreatment } from '../../../domain/pet_document'
import { sortBySoonestDue } from '../../../domain/protection'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { PageList } from '../../components/page_list'
import { Screen, ScrollBody } from '../../components/screen'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { TimelineAxis } from '../components/timeline_axis'
import { TimelineCard } from '../components/timeline_card'

function NoTreatments(): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  return (
    <ScrollBody>
      <EmptyState
        title={t('timeline.emptyTitle')}
        message={t('timeline.emptyMessage')}
      >
        <Button
          label={t('timeline.emptyAction')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Pets' })}
        />
      </EmptyState>
    </ScrollBody>
  )
}

export function TimelinePage(): ReactElement {
  const { t } = useLocale()
  const histories = useAppState((state) => state.histories)

  return (
    <Screen title={t('tabs.timeline')}>
      {hasAnyTreatment(histories) ? (
        <>
          <TimelineAxis />
          <PageList
            data={sortBySoonestDue(histories)}
            keyExtractor={({ pet }) => pet.id}
            renderCard={(history) => <TimelineCard history={history} />}
            ListHeaderComponent={<View style={styles.topMargin} />}
          />
        </>
      ) : (
        <NoTreatments />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ topMargin: { height: spacing.lg } })
