import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { findDose } from '../../domain/history'
import type { PetHistory } from '../../domain/pet_document'
import { findProduct } from '../../domain/product'
import { getChangedFields, hasChangedFields } from '../../domain/record'
import { createProductSnapshot, type Treatment } from '../../domain/treatment'
import {
  createTreatmentFormSchema,
  type TreatmentFormValues
} from '../../domain/treatment_form'
import { formatDate } from '../../i18n/date_formats'
import {
  deleteTreatment,
  restoreTreatment,
  saveTreatment
} from '../../store/treatment_actions'
import { useConfirm } from '../feedback/confirm_provider'
import { useSnackbar } from '../feedback/snackbar_provider'
import { useAction } from '../hooks/use_action'
import { useAppState, useAppStore } from '../hooks/use_app_store'
import { useForm, type Form } from '../hooks/use_form'
import { useLeaveGuard } from '../hooks/use_leave_guard'
import { useLocale } from '../hooks/use_locale'
import { createTreatmentFormSession } from './treatment_form_session'

export interface TreatmentForm extends Form<TreatmentFormValues> {
  /** The treatment as it was when the form opened. Undefined for a new one. */
  original: Treatment | undefined
  isDraftRestored: boolean
  /** Another device deleted the treatment, so Save stores it as a new one. */
  wasDeletedElsewhere: boolean
  discardDraft(): void
  selectProduct(productId: string): void
  removeTreatment(): Promise<void>
}

export function useTreatmentForm(
  history: PetHistory,
  editedId: string | undefined
): TreatmentForm {
  const { t, language } = useLocale()
  const store = useAppStore()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const runAction = useAction()
  const { showSnackbar } = useSnackbar()
  const today = useAppState((state) => state.today)
  const [session, setSession] = useState(() =>
    createTreatmentFormSession(store, history, editedId)
  )
  const { original, newTreatmentId, initialValues, draftValues, baseNotes } =
    session
  const [hasDraft, setHasDraft] = useState(draftValues !== undefined)
  const [isDeleting, setIsDeleting] = useState(false)
  const isClosing = useRef(false)

  const petId = history.pet.id
  const stored =
    original && history.treatments.find(({ id }) => id === original.id)
  const treatmentId = stored?.id ?? newTreatmentId
  const isNew = stored === undefined

  const form = useForm({
    initialValues: draftValues ?? initialValues,
    schema: createTreatmentFormSchema(today, initialValues.givenDate),
    onSubmit: submitTreatment
  })
  const { values } = form
  const isChanged = hasChangedFields(initialValues, values)
  const allowLeave = useLeaveGuard(isChanged, removeDraft)

  useEffect(() => {
    if (isClosing.current || isDeleting) return
    const changes = isNew ? values : getChangedFields(initialValues, values)
    if (isChanged)
      store.drafts.setDraft({ petId, treatmentId, isNew, changes, baseNotes })
    else store.drafts.removeDraft(treatmentId)
  }, [
    store,
    petId,
    treatmentId,
    isNew,
    isChanged,
    isDeleting,
    baseNotes,
    initialValues,
    values
  ])

  // An untouched new form starts again when the date changes, so it is dated today.
  const restartIfUntouched = useEffectEvent(() => {
    if (original || isChanged) return
    const nextSession = createTreatmentFormSession(store, history, undefined)
    setSession(nextSession)
    form.resetValues(nextSession.initialValues)
  })
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.today !== previous.today) restartIfUntouched()
      }),
    [store]
  )

  function removeDraft(): void {
    isClosing.current = true
    store.drafts.removeDraft(treatmentId)
  }

  function closeForm(): void {
    removeDraft()
    allowLeave()
    navigation.goBack()
  }

  async function confirmSecondDose(
    submitted: TreatmentFormValues
  ): Promise<boolean> {
    const { product, givenDate } = submitted
    const isSameDose =
      stored?.givenDate === givenDate && stored.productId === product?.productId
    if (!product || isSameDose) return true
    if (!findDose(history.treatments, product.productId, givenDate)) return true
    return confirm({
      title: t('treatment.secondDoseTitle'),
      message: t('treatment.secondDoseMessage', {
        product: product.productNameSnapshot,
        name: history.pet.name,
        date: formatDate(givenDate, language)
      }),
      confirmLabel: t('treatment.secondDoseConfirm')
    })
  }

  async function submitTreatment(
    submitted: TreatmentFormValues
  ): Promise<void> {
    if (!(await confirmSecondDose(submitted))) return
    const changes = getChangedFields(initialValues, submitted)
    await saveTreatment(store, {
      petId,
      treatmentId,
      values: submitted,
      baseNotes,
      changes
    })
    closeForm()
    if (isNew || isChanged) showSnackbar({ message: t('treatment.saved') })
  }

  async function deleteWithUndo(): Promise<void> {
    setIsDeleting(true)
    const deleted = await deleteTreatment(store, petId, treatmentId).catch(
      (error: unknown) => {
        setIsDeleting(false)
        throw error
      }
    )
    closeForm()
    if (!deleted) return
    const undoDelete = (): void =>
      void runAction(() =>
        restoreTreatment(store, deleted, history.replacedNotes)
      )
    showSnackbar({
      message: t('treatment.deleted'),
      actions: [{ label: t('common.undo'), onPress: undoDelete }]
    })
  }

  return {
    ...form,
    original,
    isDraftRestored: hasDraft && isChanged,
    wasDeletedElsewhere: original !== undefined && isNew && !isDeleting,
    discardDraft() {
      setHasDraft(false)
      form.resetValues(initialValues)
    },
    selectProduct(productId) {
      // Choosing the treatment's own product again keeps its snapshot.
      const product = findProduct(store.getState().products, productId)
      if (productId === original?.productId)
        form.setValue('product', initialValues.product)
      else if (product) form.setValue('product', createProductSnapshot(product))
    },
    removeTreatment: () => runAction(deleteWithUndo)
  }
}
