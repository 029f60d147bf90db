import { useNavigation } from '@react-navigation/native'
import type { StackParamList } from '../navigation/routes'
import { useEditGate } from '../unlock/use_unlock_gate'

/** For a read-only pet, the Unlock sheet opens first. */
export function useOpenTreatmentForm(): (
  params: StackParamList['TreatmentForm']
) => void {
  const navigation = useNavigation()
  const runEdit = useEditGate()
  return (params) =>
    runEdit(params.petId, () => navigation.navigate('TreatmentForm', params))
}
