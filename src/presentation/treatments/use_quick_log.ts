import { useState } from 'react'
import type { PetHistory } from '../../domain/pet_document'
import { getExpiryDate, type Treatment } from '../../domain/treatment'
import { formatDateNear } from '../../i18n/date_formats'
import {
  deleteTreatment,
  logTreatmentAgain
} from '../../store/treatment_actions'
import { useSnackbar, useVisibleSnackbar } from '../feedback/snackbar_provider'
import { useAction } from '../hooks/use_action'
import { useAppStore } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'
import { useOpenTreatmentForm } from './use_open_treatment_form'

export type LogAgain = (petId: string, productId: string) => void

interface QuickLog {
  logAgain: LogAgain
  /**
   * The histories before the log, while its snackbar shows. Pages take their
   * order and buttons from these, so a second tap cannot log another dose.
   */
  pinnedHistories: PetHistory[] | undefined
}

export function useQuickLog(): QuickLog {
  const { t, language } = useLocale()
  const store = useAppStore()
  const openTreatmentForm = useOpenTreatmentForm()
  const runAction = useAction()
  const { showSnackbar } = useSnackbar()
  const visibleSnackbar = useVisibleSnackbar()
  const [histories, setHistories] = useState<PetHistory[]>()
  const [pendingCount, setPendingCount] = useState(0)
  const [snackbarId, setSnackbarId] = useState<number>()
  const isPinned =
    pendingCount > 0 ||
    (visibleSnackbar !== undefined && visibleSnackbar.id === snackbarId)

  async function runPinned(action: () => Promise<void>): Promise<void> {
    setPendingCount((count) => count + 1)
    await runAction(action)
    setPendingCount((count) => count - 1)
  }

  async function undoLog({ petId, id }: Treatment): Promise<void> {
    await deleteTreatment(store, petId, id)
    showSnackbar({ message: t('quickLog.undone') })
  }

  function showConfirmation(treatment: Treatment): number {
    const { petId, id: treatmentId, givenDate } = treatment
    const date = formatDateNear(getExpiryDate(treatment), givenDate, language)
    return showSnackbar({
      message: t('quickLog.confirmation', { date }),
      actions: [
        {
          label: t('common.undo'),
          onPress: () => void runPinned(() => undoLog(treatment))
        },
        {
          label: t('notes.add'),
          onPress: () =>
            openTreatmentForm({
              petId,
              treatmentId,
              shouldFocusNotes: true
            })
        }
      ]
    })
  }

  function logAgain(petId: string, productId: string): void {
    if (!isPinned) setHistories(store.getState().histories)
    void runPinned(async () => {
      const treatment = await logTreatmentAgain(store, petId, productId)
      if (!treatment) return
      setSnackbarId(showConfirmation(treatment))
      // The dose is saved, so a failed haptic must not be reported as a failure.
      await Promise.allSettled([store.services.device.playSuccessHaptic()])
    })
  }

  return { logAgain, pinnedHistories: isPinned ? histories : undefined }
}
