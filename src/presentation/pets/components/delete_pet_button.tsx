import type { ReactElement } from 'react'
import type { PetHistory } from '../../../domain/pet_document'
import { deletePet } from '../../../store/pet_actions'
import { Button } from '../../components/button'
import { useConfirm } from '../../feedback/confirm_provider'
import { useSnackbar } from '../../feedback/snackbar_provider'
import { useAction } from '../../hooks/use_action'
import { useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'

interface DeletePetButtonProps {
  history: PetHistory
  onDeleted?: () => void
}

export function DeletePetButton({
  history: { pet, treatments },
  onDeleted
}: DeletePetButtonProps): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const confirm = useConfirm()
  const runAction = useAction()
  const { showSnackbar } = useSnackbar()

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('petEditor.deleteTitle', { name: pet.name }),
      message: t('petEditor.deleteMessage', { count: treatments.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await deletePet(store, pet.id)
    onDeleted?.()
    showSnackbar({ message: t('petEditor.deleted', { name: pet.name }) })
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('petEditor.delete')}
      onPress={() => runAction(confirmDelete)}
    />
  )
}
