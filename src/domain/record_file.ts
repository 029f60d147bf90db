import { isObject } from './data_record'

/** The version of the stored and synced formats. See docs/data_formats.md. */
const FORMAT_VERSION = 1

export type ParsedRecordFile<Item> =
  | { status: 'valid'; records: Item[]; invalidRecords: unknown[] }
  | { status: 'malformed' | 'newerVersion' }

export function serializeRecordFile(records: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records })
}

/** Parses `{ version, records }` and separates the records that fail `isValid`. */
export function parseRecordFile<Item>(
  text: string,
  isValid: (value: unknown) => value is Item
): ParsedRecordFile<Item> {
  let file: unknown
  try {
    file = JSON.parse(text)
  } catch {
    return { status: 'malformed' }
  }
  if (!isObject(file) || typeof file.version !== 'number') {
    return { status: 'malformed' }
  }
  if (file.version > FORMAT_VERSION) return { status: 'newerVersion' }
  if (!Array.isArray(file.records)) return { status: 'malformed' }

  const records: Item[] = []
  const invalidRecords: unknown[] = []
  for (const value of file.records as unknown[]) {
    if (isValid(value)) records.push(value)
    else invalidRecords.push(value)
  }
  return { status: 'valid', records, invalidRecords }
}
