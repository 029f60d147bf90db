import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { Footer } from '../../components/screen'
import { useLocale } from '../../hooks/use_locale'
import { useOpenTreatmentForm } from '../use_open_treatment_form'

export function LogTreatmentFooter({ petId }: { petId: string }): ReactElement {
  const { t } = useLocale()
  const openTreatmentForm = useOpenTreatmentForm()
  return (
    <Footer>
      <Button
        icon="plus"
        label={t('treatment.log')}
        onPress={() => openTreatmentForm({ petId })}
      />
    </Footer>
  )
}
