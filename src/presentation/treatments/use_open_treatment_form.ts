import { useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'
import type { StackParamList } from '../navigation/routes'
import { useEditGate } from '../unlock/use_unlock_gate'

/** For a read-only pet, the Unlock sheet opens first. */
export function useOpenTreatmentForm(): (
  params: StackParamList['TreatmentForm']
) => void {
  const navigation = useNavigation()
  const runEdit = useEditGate()
  return (params) =>
    runEdit(params.petId, () => {
      // The form scrolls to its focused field only when the keyboard moves.
      Keyboard.dismiss()
      navigation.navigate('TreatmentForm', params)
    })
}
