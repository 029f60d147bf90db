import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { Button } from '../../components/button'
import { FormScreen } from '../../components/form_screen'
import { Notice } from '../../components/notice'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { PetPageProps } from '../../navigation/with_pet_history'
import { DoseCard } from '../components/dose_card'
import { NotesCard } from '../components/notes_card'
import { ReplacedNotes } from '../components/replaced_notes'
import { useTreatmentForm } from '../use_treatment_form'

export function TreatmentFormPage({
  history,
  route,
  navigation
}: PetPageProps<'TreatmentForm'>): ReactElement {
  const {
    treatmentId,
    shouldFocusNotes = false,
    pickedProductId
  } = route.params
  const { t } = useLocale()
  const hasDraftFailure = useAppState((state) => state.hasDraftFailure)
  const form = useTreatmentForm(history, treatmentId)

  const applyPickedProduct = useEffectEvent((productId: string) => {
    form.selectProduct(productId)
    navigation.setParams({ pickedProductId: undefined })
  })
  useEffect(() => {
    if (pickedProductId) applyPickedProduct(pickedProductId)
  }, [pickedProductId])

  const submitError = form.getFieldError('notes') ?? form.submitError

  return (
    <FormScreen
      title={t(form.original ? 'treatment.editTitle' : 'treatment.log')}
      form={{ ...form, submitError }}
    >
      {form.isDraftRestored && (
        <Notice
          tone="info"
          icon="content-save-edit-outline"
          message={t('treatment.draftRestored')}
          actions={[
            { label: t('treatment.discardDraft'), onPress: form.discardDraft }
          ]}
        />
      )}
      {hasDraftFailure && (
        <Notice tone="error" message={t('treatment.draftFailed')} />
      )}
      {form.wasDeletedElsewhere && (
        <Notice tone="warning" message={t('treatment.deletedElsewhere')} />
      )}
      <ReplacedNotes history={history} form={form} />
      <DoseCard pet={history.pet} form={form} />
      <NotesCard
        form={form}
        treatments={history.treatments}
        autoFocus={shouldFocusNotes}
      />
      {form.original && !form.wasDeletedElsewhere && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('treatment.delete')}
          onPress={form.removeTreatment}
        />
      )}
    </FormScreen>
  )
}
