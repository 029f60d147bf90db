import { OTHER_STATES } from './other_states'
import { PET_STATES } from './pet_states'
import { TREATMENT_STATES } from './treatment_states'

export const SCREEN_STATES = {
  ...PET_STATES,
  ...TREATMENT_STATES,
  ...OTHER_STATES
}
