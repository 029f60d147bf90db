import { useMemo, type ReactElement } from 'react'
import { findLastNote } from '../../../domain/history'
import type { Treatment } from '../../../domain/treatment'
import { AppText } from '../../components/app_text'
import { Card } from '../../components/layout'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { TreatmentForm } from '../use_treatment_form'
import { LastNote } from './note_block'
import { NotesField } from './notes_field'

interface NotesCardProps {
  form: TreatmentForm
  treatments: Treatment[]
  autoFocus: boolean
}

export function NotesCard({
  form,
  treatments,
  autoFocus
}: NotesCardProps): ReactElement {
  const { original } = form
  const { product, givenDate, notes } = form.values
  const { t } = useLocale()
  const today = useAppState((state) => state.today)
  const lastNote = useMemo(
    () =>
      product &&
      findLastNote(treatments, {
        id: original?.id ?? '',
        createdAt: original?.createdAt ?? Infinity,
        productId: product.productId,
        givenDate
      }),
    [treatments, original, product, givenDate]
  )

  return (
    <Card>
      <NotesField
        notes={notes}
        autoFocus={autoFocus}
        canAddUpdate={givenDate < today}
        onChange={(text) => form.setValue('notes', text)}
      />
      {lastNote && <LastNote treatment={lastNote} />}
      <AppText size="caption" color="textSecondary">
        {t('notes.printed')}
      </AppText>
    </Card>
  )
}
