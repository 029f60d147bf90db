import { isId } from '../domain/data_record'
import { parseRecordFile, serializeRecordFile } from '../domain/record_file'
import type { KeyValueStorage } from '../services/storage/storage'
import { ActionError } from './action_error'

export const STORAGE_KEYS = {
  petIndex: 'pawrasol:pet-index',
  household: 'pawrasol:household',
  entitlement: 'pawrasol:entitlement',
  reminders: 'pawrasol:reminders',
  drafts: 'pawrasol:drafts'
} as const

const PET_KEY_PREFIX = 'pawrasol:pet:'

export function getPetKey(petId: string): string {
  return PET_KEY_PREFIX + petId
}

export interface ReadReport {
  /** Records and keys that are malformed, of a newer version, or lost. */
  skippedCount: number
  /** True if a key that exists could not be read. A relaunch may read it. */
  hasReadFailure: boolean
}

/**
 * Reads and writes lists of records, one list a key. What it cannot parse stays
 * in storage, also when the key is written again.
 */
export class RecordStorage {
  /**
   * Every key that has been listed in this process. After one failed read,
   * AsyncStorage omits the key and returns null for it, which is not "empty".
   */
  private readonly existingKeys = new Set<string>()
  private readonly invalidRecordsByKey = new Map<string, unknown[]>()
  private readonly unreadableKeys = new Set<string>()
  private indexedPetIds: string[] = []
  private report: ReadReport = { skippedCount: 0, hasReadFailure: false }

  constructor(private readonly storage: KeyValueStorage) {}

  /** Starts a load with an empty report, and returns the stored pet ids. */
  async startLoad(): Promise<string[]> {
    this.report = { skippedCount: 0, hasReadFailure: false }
    for (const key of await this.storage.getAllKeys())
      this.existingKeys.add(key)
    this.indexedPetIds = await this.readRecords(STORAGE_KEYS.petIndex, isId)

    const listedPetIds = [...this.existingKeys]
      .filter((key) => key.startsWith(PET_KEY_PREFIX))
      .map((key) => key.slice(PET_KEY_PREFIX.length))
    this.report.skippedCount += this.indexedPetIds.filter(
      (petId) => !this.existingKeys.has(getPetKey(petId))
    ).length
    return listedPetIds
  }

  getReadReport(): ReadReport {
    return { ...this.report }
  }

  /** Returns true if the last read of `key` failed or found a newer version. */
  isUnreadable(key: string): boolean {
    return this.unreadableKeys.has(key)
  }

  async readRecords<Item>(
    key: string,
    isValid: (value: unknown) => value is Item
  ): Promise<Item[]> {
    if (!this.existingKeys.has(key)) return []
    const text = await this.storage.getItem(key).catch(() => null)
    if (text === null) {
      this.unreadableKeys.add(key)
      this.report.hasReadFailure = true
      this.report.skippedCount += 1
      return []
    }
    const file = parseRecordFile(text, isValid)
    if (file.status === 'newerVersion') this.unreadableKeys.add(key)
    else this.unreadableKeys.delete(key)
    const invalidRecords =
      file.status === 'valid' ? file.invalidRecords : [{ unparsedText: text }]
    this.invalidRecordsByKey.set(key, invalidRecords)
    this.report.skippedCount += invalidRecords.length
    return file.status === 'valid' ? file.records : []
  }

  async writeRecords(key: string, records: readonly unknown[]): Promise<void> {
    if (this.isUnreadable(key)) {
      throw new ActionError(
        'storageUnreadable',
        `Writing key "${key}" would replace records that were not read`
      )
    }
    const invalidRecords = this.invalidRecordsByKey.get(key) ?? []
    await this.storage.setItem(
      key,
      serializeRecordFile(records.concat(invalidRecords))
    )
  }

  /** The index is written second, so it never lists a key that was not stored. */
  async writePetRecords(
    petId: string,
    records: readonly unknown[]
  ): Promise<void> {
    await this.writeRecords(getPetKey(petId), records)
    if (this.indexedPetIds.includes(petId)) return
    const petIds = [...this.indexedPetIds, petId]
    try {
      await this.writeRecords(STORAGE_KEYS.petIndex, petIds)
      this.indexedPetIds = petIds
    } catch {
      // The save stands: a load finds the pet by its key, and the next write
      // for `petId` retries the index.
    }
  }
}
