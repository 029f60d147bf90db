import { isCalendarDate } from './calendar_date'
import { SPECIES, type Pet, type PetTombstone } from './pet'
import {
  COVER_TYPES,
  isProtectionDays,
  type CustomProduct,
  type ProductTombstone
} from './product'
import {
  LANGUAGES,
  MAX_LEAD_DAYS,
  MIN_LEAD_DAYS,
  THEMES,
  type SettingsRecord
} from './settings'
import type { Treatment, TreatmentTombstone } from './treatment'

export type PetRecord = Pet | PetTombstone | Treatment | TreatmentTombstone
export type HouseholdRecord = CustomProduct | ProductTombstone | SettingsRecord

/** A record that is stored on the device and synced. */
export type DataRecord = PetRecord | HouseholdRecord

// These guards run on every record at launch. Yup takes about 300 times as long.

export type UnknownFields = Record<string, unknown>

const MAX_ID_LENGTH = 64

export function isObject(value: unknown): value is UnknownFields {
  return typeof value === 'object' && value !== null
}

export function isId(value: unknown): value is string {
  return (
    typeof value === 'string' && value !== '' && value.length <= MAX_ID_LENGTH
  )
}

/** A pet's id goes into a URL, and a photo's into a file name. */
function isPathSegment(value: unknown): boolean {
  return isId(value) && /^[\w-]+$/.test(value)
}

export function isOneOf(value: unknown, options: readonly unknown[]): boolean {
  return options.includes(value)
}

function isSubsetOf(value: unknown, options: readonly unknown[]): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((item) => options.includes(item))
  )
}

export function isOptionalString(value: unknown): boolean {
  return value === undefined || typeof value === 'string'
}

export function hasProductSnapshot(fields: UnknownFields): boolean {
  return (
    typeof fields.productId === 'string' &&
    typeof fields.productNameSnapshot === 'string' &&
    isSubsetOf(fields.coversSnapshot, COVER_TYPES) &&
    isProtectionDays(fields.protectionDaysSnapshot)
  )
}

function hasPetFields(fields: UnknownFields): boolean {
  return (
    typeof fields.name === 'string' &&
    isOneOf(fields.species, SPECIES) &&
    isOptionalString(fields.breed) &&
    (fields.photoAttachmentId === undefined ||
      isPathSegment(fields.photoAttachmentId)) &&
    Number.isSafeInteger(fields.createdAt)
  )
}

function hasTreatmentFields(fields: UnknownFields): boolean {
  return (
    hasProductSnapshot(fields) &&
    isCalendarDate(fields.givenDate) &&
    isOptionalString(fields.lotNumber) &&
    isOptionalString(fields.notes) &&
    Number.isSafeInteger(fields.createdAt)
  )
}

function hasProductFields(fields: UnknownFields): boolean {
  return (
    typeof fields.name === 'string' &&
    isSubsetOf(fields.species, SPECIES) &&
    isSubsetOf(fields.covers, COVER_TYPES) &&
    isProtectionDays(fields.protectionDays) &&
    fields.builtIn === false &&
    fields.aliases === undefined &&
    fields.dosageForm === undefined
  )
}

function hasSettingsFields(fields: UnknownFields): boolean {
  const { leadDays } = fields
  return (
    fields.id === 'settings' &&
    typeof leadDays === 'number' &&
    Number.isInteger(leadDays) &&
    leadDays >= MIN_LEAD_DAYS &&
    leadDays <= MAX_LEAD_DAYS &&
    typeof fields.remindersOn === 'boolean' &&
    (fields.language === undefined || isOneOf(fields.language, LANGUAGES)) &&
    isOneOf(fields.theme, THEMES)
  )
}

export function isDataRecord(value: unknown): value is DataRecord {
  if (
    !isObject(value) ||
    !isId(value.id) ||
    !Number.isSafeInteger(value.updatedAt) ||
    typeof value.deleted !== 'boolean'
  ) {
    return false
  }
  switch (value.kind) {
    case 'treatment':
      return isId(value.petId) && (value.deleted || hasTreatmentFields(value))
    case 'pet':
      return isPathSegment(value.id) && (value.deleted || hasPetFields(value))
    case 'product':
      return value.deleted || hasProductFields(value)
    case 'settings':
      return !value.deleted && hasSettingsFields(value)
    default:
      return false
  }
}

export function isPetRecord(record: DataRecord): record is PetRecord {
  return record.kind === 'pet' || record.kind === 'treatment'
}

export function getPhotoId(record: DataRecord): string | undefined {
  return record.kind === 'pet' && !record.deleted
    ? record.photoAttachmentId
    : undefined
}
