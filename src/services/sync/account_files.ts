import type { ICloudDocumentsModule } from '../../../modules/icloud-documents/icloud_documents_module'
import type { ICloudAccount } from './icloud_account'

export type AccountFiles = Pick<
  ICloudDocumentsModule,
  | 'isOnline'
  | 'listFiles'
  | 'startDownload'
  | 'readFile'
  | 'writeFile'
  | 'deleteFile'
>

/**
 * Rejects each read, write and delete unless the current account is the accepted
 * one. iOS can suspend the app during a sync and resume it under another account.
 */
export function createAccountFiles(
  documents: ICloudDocumentsModule,
  account: ICloudAccount
): AccountFiles {
  async function assertAcceptedAccount(name: string): Promise<void> {
    const status = await account.checkAccount()
    if (status !== 'accepted') {
      throw new Error(`Cannot access "${name}" with account status "${status}"`)
    }
  }

  return {
    isOnline: () => documents.isOnline(),
    listFiles: () => documents.listFiles(),
    startDownload: (name) => documents.startDownload(name),

    async readFile(name, encoding) {
      await assertAcceptedAccount(name)
      return documents.readFile(name, encoding)
    },

    async writeFile(name, contents, encoding) {
      await assertAcceptedAccount(name)
      await documents.writeFile(name, contents, encoding)
    },

    async deleteFile(name) {
      await assertAcceptedAccount(name)
      await documents.deleteFile(name)
    }
  }
}
