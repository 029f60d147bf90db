import type { KeyValueStorage } from '../../src/services/storage/storage'

type KeyFilter = (key: string) => boolean

/** In-memory storage whose reads and writes can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>()
  isUnavailable = false
  shouldFailRead: KeyFilter = () => false
  shouldFailWrite: KeyFilter = () => false

  async getAllKeys(): Promise<string[]> {
    if (this.isUnavailable) throw new Error('Injected failure of getAllKeys')
    return [...this.values.keys()]
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailRead(key))
      throw new Error(`Injected read failure for key "${key}"`)
    return this.values.get(key) ?? null
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrite(key))
      throw new Error(`Injected write failure for key "${key}"`)
    this.values.set(key, value)
  }
}
