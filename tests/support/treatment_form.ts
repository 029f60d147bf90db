import { screen } from '@testing-library/react-native'
import { openPet, pressButton } from './render_app'

export function getNotesField() {
  return screen.getByLabelText('Notes')
}

export async function openNewForm() {
  await openPet()
  await pressButton('Log treatment')
}

/** Opens the form of `createDose(5)`. */
export async function openDose() {
  await openPet()
  await pressButton(/^Heartgard Plus, Jan 5/)
}
