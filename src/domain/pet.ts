import { object, string } from 'yup'
import type { RecordMetadata } from './record'
import { trimOptionalText } from './text'
import { createTextSchema } from './validation'

export const SPECIES = ['dog', 'cat'] as const
export type Species = (typeof SPECIES)[number]

const MAX_PET_NAME_LENGTH = 40
const MAX_BREED_LENGTH = 60

export interface PetFields {
  name: string
  species: Species
  breed?: string
  photoAttachmentId?: string
}

export interface Pet extends RecordMetadata<'pet'>, PetFields {
  createdAt: number
  deleted: false
}

export interface PetTombstone extends RecordMetadata<'pet'> {
  deleted: true
}

export interface PetFormValues {
  name: string
  species: Species
  breed: string
  photoAttachmentId: string | undefined
}

export const petFormSchema = object({
  name: createTextSchema(MAX_PET_NAME_LENGTH, 'petNameTooLong').required(
    'petNameRequired'
  ),
  species: string().oneOf(SPECIES).required(),
  breed: createTextSchema(MAX_BREED_LENGTH, 'breedTooLong')
})

export function getPetFormValues(pet: Pet | undefined): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? '',
    photoAttachmentId: pet?.photoAttachmentId
  }
}

export function toPetFields(values: PetFormValues): PetFields {
  return {
    name: values.name.trim(),
    species: values.species,
    breed: trimOptionalText(values.breed),
    photoAttachmentId: values.photoAttachmentId
  }
}
