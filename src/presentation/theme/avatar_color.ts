import { avatarColors } from './tokens'

/** Derives the color from the id, so it is the same on every device. */
export function getAvatarColor(petId: string): string {
  const { backgrounds } = avatarColors
  const checksum = [...petId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  )
  return backgrounds[checksum % backgrounds.length] ?? backgrounds[0]
}
