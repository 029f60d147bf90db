import { useState } from 'react'
import type { PetHistory } from '../../domain/pet_document'
import { findHistory } from '../../store/app_state'
import { useAppState } from './use_app_store'

/**
 * Returns the pet's history. After the pet is deleted it returns the last one,
 * so that the page keeps its content, and a form its input, while it closes.
 */
export function usePetHistory(
  petId: string | undefined
): PetHistory | undefined {
  const history = useAppState((state) => findHistory(state, petId))
  const [lastHistory, setLastHistory] = useState(history)
  if (history && history !== lastHistory) setLastHistory(history)
  return history ?? lastHistory
}
