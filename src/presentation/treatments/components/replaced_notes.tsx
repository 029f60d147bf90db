import type { ReactElement } from 'react'
import type { PetHistory } from '../../../domain/pet_document'
import { dismissReplacedNote } from '../../../store/sync_actions'
import { AppText } from '../../components/app_text'
import { Notice } from '../../components/notice'
import { useAction } from '../../hooks/use_action'
import { useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { TreatmentForm } from '../use_treatment_form'

interface ReplacedNotesProps {
  history: PetHistory
  form: TreatmentForm
}

/**
 * Offers the notes that sync replaced. Restore adds the text to the field and
 * keeps the copy until a saved note contains it, so Cancel loses neither text.
 */
export function ReplacedNotes({
  history,
  form
}: ReplacedNotesProps): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const runAction = useAction()
  const { notes } = form.values
  const replacedNotes = history.replacedNotes.filter(
    (replaced) =>
      replaced.treatmentId === form.original?.id &&
      !notes.includes(replaced.notes)
  )

  return (
    <>
      {replacedNotes.map((replaced) => (
        <Notice
          key={replaced.id}
          tone="warning"
          icon="cloud-sync"
          message={t('notes.replaced')}
          actions={[
            {
              label: t('common.dismiss'),
              onPress: () =>
                runAction(() =>
                  dismissReplacedNote(store, history.pet.id, replaced.id)
                )
            },
            {
              label: t('notes.restore'),
              onPress: () =>
                form.setValue('notes', `${replaced.notes}\n${notes}`.trim())
            }
          ]}
        >
          <AppText size="label">{replaced.notes}</AppText>
        </Notice>
      ))}
    </>
  )
}
