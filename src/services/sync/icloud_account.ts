import type { ICloudDocumentsModule } from '../../../modules/icloud-documents/icloud_documents_module'
import { parseRecordFile, serializeRecordFile } from '../../domain/record_file'
import type { KeyValueStorage } from '../storage/storage'

export const ACCOUNT_KEY = 'pawrasol:icloud-account'

function isString(value: unknown): value is string {
  return typeof value === 'string'
}

/** Remembers the iCloud account that this device's records belong to. */
export class ICloudAccount {
  constructor(
    private readonly documents: ICloudDocumentsModule,
    private readonly storage: KeyValueStorage
  ) {}

  /** The first account needs no consent. An unparsable stored token is a change. */
  async checkAccount(): Promise<'accepted' | 'off' | 'accountChanged'> {
    const currentToken = await this.documents.getAccountToken()
    if (!currentToken) return 'off'
    const text = await this.storage.getItem(ACCOUNT_KEY)
    if (text === null) {
      await this.writeToken(currentToken)
      return 'accepted'
    }
    const file = parseRecordFile(text, isString)
    const storedToken = file.status === 'valid' ? file.records[0] : undefined
    return storedToken && (await this.documents.isCurrentAccount(storedToken))
      ? 'accepted'
      : 'accountChanged'
  }

  async acceptCurrentAccount(): Promise<void> {
    const currentToken = await this.documents.getAccountToken()
    if (currentToken) await this.writeToken(currentToken)
  }

  private writeToken(token: string): Promise<void> {
    return this.storage.setItem(ACCOUNT_KEY, serializeRecordFile([token]))
  }
}
