import { isDataRecord, type DataRecord } from '../../domain/data_record'
import { BUILT_IN_PRODUCTS } from '../../domain/product'
import { DEFAULT_SETTINGS_RECORD } from '../../domain/settings'

/** About 85,000 treatments. A monthly dose for one pet is 12 a year. */
export const MAX_RECORD_FILE_BYTES = 32 * 1024 * 1024
/** A photo from the app is 512 px wide. */
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024
/** In UTF-16 units of JSON. A note of 500 family emoji has 5,500. */
export const MAX_RECORD_LENGTH = 64 * 1024
/** The range of `Date`. It keeps the timestamp of the next edit a safe integer. */
const MAX_UPDATED_AT = 8.64e15

const RESERVED_PRODUCT_IDS = new Set(
  [DEFAULT_SETTINGS_RECORD, ...BUILT_IN_PRODUCTS].map(({ id }) => id)
)

/** Such a record would replace one of another kind in its storage key. */
function hasReservedId(record: DataRecord): boolean {
  return record.kind === 'treatment'
    ? record.id === record.petId
    : record.kind === 'product' && RESERVED_PRODUCT_IDS.has(record.id)
}

export function isCloudRecord(value: unknown): value is DataRecord {
  return (
    isDataRecord(value) &&
    value.updatedAt <= MAX_UPDATED_AT &&
    !hasReservedId(value) &&
    JSON.stringify(value).length <= MAX_RECORD_LENGTH
  )
}

export function isWithinFileLimit(text: string): boolean {
  // A UTF-16 unit takes at most 3 bytes, so most files need no encoding.
  return (
    text.length * 3 <= MAX_RECORD_FILE_BYTES ||
    new TextEncoder().encode(text).length <= MAX_RECORD_FILE_BYTES
  )
}
