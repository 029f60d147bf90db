import { StackActions, useNavigation } from '@react-navigation/native'
import type { PetHistory } from '../../domain/pet_document'
import { deletePet } from '../../store/pet_actions'
import { useConfirm } from '../feedback/confirm_provider'
import { useSnackbar } from '../feedback/snackbar_provider'
import { useAction } from '../hooks/use_action'
import { useAppStore } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'

/** Returns a function that asks, deletes the pet, and returns to the tabs. */
export function useDeletePet(
  history: PetHistory | undefined,
  beforeLeave?: () => void
): () => Promise<void> {
  const { t } = useLocale()
  const store = useAppStore()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const runAction = useAction()
  const { showSnackbar } = useSnackbar()

  async function confirmDelete(): Promise<void> {
    if (!history) return
    const { pet, treatments } = history
    const isConfirmed = await confirm({
      title: t('petEditor.deleteTitle', { name: pet.name }),
      message: t('petEditor.deleteMessage', { count: treatments.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await deletePet(store, pet.id)
    beforeLeave?.()
    navigation.dispatch(StackActions.popTo('Tabs'))
    showSnackbar({ message: t('petEditor.deleted', { name: pet.name }) })
  }

  return () => runAction(confirmDelete)
}
