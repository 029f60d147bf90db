import { useState, type ReactElement } from 'react'
import { v4 as createUuid } from 'uuid'
import {
  getPetFormValues,
  petFormSchema,
  SPECIES,
  type PetFormValues
} from '../../../domain/pet'
import { getChangedFields, hasChangedFields } from '../../../domain/record'
import { addPet, updatePet } from '../../../store/pet_actions'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { ChoiceButton } from '../../components/choice_button'
import { Field } from '../../components/field'
import { FormScreen } from '../../components/form_screen'
import { AdaptiveRow, Card, RowFill } from '../../components/layout'
import { TextField } from '../../components/text_field'
import { useConfirm } from '../../feedback/confirm_provider'
import { useAppStore } from '../../hooks/use_app_store'
import { useForm } from '../../hooks/use_form'
import { useLeaveGuard } from '../../hooks/use_leave_guard'
import { useLocale } from '../../hooks/use_locale'
import { usePetHistory } from '../../hooks/use_pet_history'
import type { PageProps } from '../../navigation/routes'
import { PhotoPicker } from '../components/photo_picker'
import { useDeletePet } from '../use_delete_pet'
import { useUnsavedPhotoCleanup } from '../use_unsaved_photo_cleanup'

export function PetEditorPage({
  route,
  navigation
}: PageProps<'PetEditor'>): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const confirm = useConfirm()
  const history = usePetHistory(route.params.petId)
  const [petId] = useState(() => history?.pet.id ?? createUuid())
  const [initialValues] = useState(() => getPetFormValues(history?.pet))
  const [isPhotoPending, setIsPhotoPending] = useState(false)
  const registerPhoto = useUnsavedPhotoCleanup()
  const form = useForm({
    initialValues,
    schema: petFormSchema,
    onSubmit: savePet
  })
  const { values } = form
  const allowLeave = useLeaveGuard(hasChangedFields(initialValues, values))
  const deletePet = useDeletePet(history, allowLeave)

  async function savePet(submitted: PetFormValues): Promise<void> {
    if (!history) {
      await addPet(store, petId, submitted)
      allowLeave()
      navigation.replace('PetDetail', { petId })
      return
    }
    const changes = getChangedFields(initialValues, submitted)
    if (changes.species && history.treatments.length > 0) {
      const isConfirmed = await confirm({
        title: t('petEditor.speciesTitle', { name: history.pet.name }),
        message: t('petEditor.speciesMessage'),
        confirmLabel: t('petEditor.speciesConfirm')
      })
      if (!isConfirmed) return
    }
    await updatePet(store, petId, changes)
    allowLeave()
    navigation.goBack()
  }

  function changePhoto(attachmentId: string | undefined): void {
    if (attachmentId) registerPhoto(attachmentId)
    form.setValue('photoAttachmentId', attachmentId)
  }

  return (
    <FormScreen
      title={t(history ? 'petEditor.editTitle' : 'petEditor.addTitle')}
      form={{ ...form, isSubmitting: form.isSubmitting || isPhotoPending }}
    >
      <Card>
        <PhotoPicker
          pet={{ ...values, id: petId }}
          onChange={changePhoto}
          onBusyChange={setIsPhotoPending}
        />
        <TextField
          label={t('petEditor.name')}
          value={values.name}
          error={form.getFieldError('name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(text) => form.setValue('name', text)}
        />
        <Field label={t('petEditor.species')}>
          <AdaptiveRow role="radiogroup" aria-label={t('petEditor.species')}>
            {SPECIES.map((species) => (
              <RowFill key={species}>
                <ChoiceButton
                  role="radio"
                  icon={species}
                  label={t(`species.${species}`)}
                  isChecked={values.species === species}
                  onPress={() => form.setValue('species', species)}
                />
              </RowFill>
            ))}
          </AdaptiveRow>
        </Field>
        <TextField
          label={t('petEditor.breed')}
          accessory={
            <AppText size="caption" color="textSecondary">
              {t('common.optional')}
            </AppText>
          }
          value={values.breed}
          error={form.getFieldError('breed')}
          enterKeyHint="done"
          onChangeText={(text) => form.setValue('breed', text)}
        />
      </Card>
      {history && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('petEditor.delete')}
          onPress={deletePet}
        />
      )}
    </FormScreen>
  )
}
