import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { Footer } from '../../components/screen'
import { useLocale } from '../../hooks/use_locale'

export function LogTreatmentFooter({ petId }: { petId: string }): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  return (
    <Footer>
      <Button
        icon="plus"
        label={t('treatment.log')}
        onPress={() => navigation.navigate('TreatmentForm', { petId })}
      />
    </Footer>
  )
}
