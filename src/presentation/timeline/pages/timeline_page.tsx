import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Screen, ScrollBody } from '../../components/screen'
import { useLocale } from '../../hooks/use_locale'

export function TimelinePage(): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  return (
    <Screen title={t('tabs.timeline')}>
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
    </Screen>
  )
}
