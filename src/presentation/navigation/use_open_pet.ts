import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { findHistory } from '../../store/app_state'
import { useAppStore } from '../hooks/use_app_store'

/** Returns a function that opens Pet Detail, or Pets if the pet is deleted. */
export function useOpenPet(): (petId: string) => void {
  const store = useAppStore()
  const navigation = useNavigation()
  return useCallback(
    (petId) => {
      if (findHistory(store.getState(), petId)) {
        navigation.navigate('PetDetail', { petId })
      } else {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Pets' }))
      }
    },
    [store, navigation]
  )
}
