import type { DataRecord } from './data_record'
import { compareStrings } from './text'

/** Returns a key that every version of `record` shares. */
export function getRecordKey(record: DataRecord): string {
  return record.kind === 'treatment'
    ? `treatment/${record.petId}/${record.id}`
    : `${record.kind}/${record.id}`
}

/** The result does not depend on field order or on undefined fields. */
function serializeSortedFields(record: DataRecord): string {
  return JSON.stringify(record, Object.keys(record).sort())
}

function compareContents(left: DataRecord, right: DataRecord): number {
  // At launch every record is compared with its own copy, which has the same field order.
  if (JSON.stringify(left) === JSON.stringify(right)) return 0
  return compareStrings(
    serializeSortedFields(left),
    serializeSortedFields(right)
  )
}

/**
 * Last write wins. On equal `updatedAt` a tombstone wins, then the greater
 * content, so that every device selects the same version in any order.
 */
export function isNewerVersion(
  record: DataRecord,
  current: DataRecord | undefined
): boolean {
  if (!current) return true
  if (record === current) return false
  const order =
    record.updatedAt - current.updatedAt ||
    Number(record.deleted) - Number(current.deleted) ||
    compareContents(record, current)
  return order > 0
}

/** Returns the `incoming` records that win over `stored`. Their keys must be distinct. */
export function selectNewerRecords<Item extends DataRecord>(
  stored: Item[],
  incoming: Item[]
): Item[] {
  const storedByKey = new Map(
    stored.map((record) => [getRecordKey(record), record])
  )
  return incoming.filter((record) =>
    isNewerVersion(record, storedByKey.get(getRecordKey(record)))
  )
}
