import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { canEditPet } from '../../../domain/entitlement'
import type { PetHistory } from '../../../domain/pet_document'
import { Notice } from '../../components/notice'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { useOpenUnlockSheet } from '../../unlock/use_unlock_gate'
import { useDeletePet } from '../use_delete_pet'

/** Offers Delete because the editor is locked, and deleting needs no purchase. */
export function ReadOnlyNotice({
  history
}: {
  history: PetHistory
}): ReactElement | null {
  const { t } = useLocale()
  const openUnlockSheet = useOpenUnlockSheet()
  const deletePet = useDeletePet(history)
  const isEditable = useAppState((state) => canEditPet(state, history.pet.id))
  if (isEditable) return null

  return (
    <View style={styles.margin}>
      <Notice
        tone="info"
        icon="lock"
        message={t('unlock.readOnlyMessage', { name: history.pet.name })}
        actions={[
          { label: t('petEditor.delete'), onPress: deletePet },
          { label: t('unlock.open'), onPress: () => openUnlockSheet() }
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({ margin: { marginBottom: spacing.md } })
