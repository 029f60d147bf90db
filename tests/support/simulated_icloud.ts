import type {
  FileEncoding,
  ICloudDocumentsModule
} from '../../modules/icloud-documents/icloud_documents_module'
import { Emitter } from '../../src/services/subscription'

export interface FileVersion {
  name: string
  bytes: Buffer
  modifiedAt: number
}

interface LocalFile extends FileVersion {
  state: 'listed' | 'downloading' | 'current' | 'uploading'
}

let lastModifiedAt = 0

export function createFileVersion(
  name: string,
  contents: string,
  encoding: FileEncoding = 'utf8'
): FileVersion {
  lastModifiedAt += 1
  return {
    name,
    bytes: Buffer.from(contents, encoding),
    modifiedAt: lastModifiedAt
  }
}

/** The server side of one account. */
export class SimulatedAccount {
  readonly files = new Map<string, FileVersion>()
  /** Every version that was uploaded, oldest first. */
  readonly uploads: FileVersion[] = []

  constructor(readonly token = 'first-account') {}

  storeVersion(version: FileVersion) {
    this.files.set(version.name, version)
    this.uploads.push(version)
  }

  storeFile(name: string, contents: string, encoding?: FileEncoding) {
    this.storeVersion(createFileVersion(name, contents, encoding))
  }

  readText(name: string) {
    return this.files.get(name)?.bytes.toString()
  }
}

/**
 * The native module of one device. As on iOS, a write is local, a remote file
 * is listed before it is downloaded, and a download needs a request. Nothing
 * crosses the network until the test calls `transferFiles` or one of its steps.
 */
export class SimulatedDocuments implements ICloudDocumentsModule {
  hasGathered = true
  uploadErrorCode: number | undefined
  shouldRefuse: (name: string) => boolean = () => false
  readonly writtenNames: string[] = []
  private hasNetwork = true
  private isOpen = false
  private readonly files = new Map<string, LocalFile>()
  private readonly deletedNames = new Set<string>()
  private readonly changes = new Emitter()

  constructor(
    private account: SimulatedAccount | undefined,
    private readonly installationId: string
  ) {}

  setOnline(hasNetwork: boolean) {
    this.hasNetwork = hasNetwork
    this.changes.emit()
  }

  /** Emits no event, because the notification of iOS is unreliable. */
  setAccount(account: SimulatedAccount | undefined) {
    this.account = account
    this.files.clear()
  }

  uploadFiles() {
    if (!this.hasNetwork || !this.account) return
    for (const name of this.deletedNames) this.account.files.delete(name)
    this.deletedNames.clear()
    for (const file of this.files.values()) {
      if (file.state !== 'uploading') continue
      if (this.uploadErrorCode === undefined) {
        file.state = 'current'
        this.account.storeVersion({ ...file })
      }
      this.changes.emit()
    }
  }

  receiveVersion(version: FileVersion) {
    const file = this.files.get(version.name)
    if (!this.hasNetwork || file?.state === 'uploading') return
    if (file?.modifiedAt === version.modifiedAt) return
    this.files.set(version.name, { ...version, state: 'listed' })
    this.changes.emit()
  }

  completeDownloads() {
    if (!this.hasNetwork) return
    for (const file of this.files.values()) {
      if (file.state !== 'downloading') continue
      file.state = 'current'
      this.changes.emit()
    }
  }

  transferFiles() {
    if (!this.hasNetwork || !this.account) return
    this.uploadFiles()
    this.completeDownloads()
    for (const version of this.account.files.values())
      this.receiveVersion(version)
    for (const { name, state } of this.files.values()) {
      if (state === 'uploading' || this.account.files.has(name)) continue
      this.files.delete(name)
      this.changes.emit()
    }
  }

  async getInstallationId() {
    return this.installationId
  }

  async getAccountToken() {
    return this.account?.token ?? null
  }

  async isCurrentAccount(accountToken: string) {
    return accountToken === this.account?.token
  }

  async isOnline() {
    return this.hasNetwork
  }

  async openContainer() {
    this.isOpen = this.account !== undefined
    return this.isOpen
  }

  async closeContainer() {
    this.isOpen = false
  }

  async listFiles() {
    if (!this.isOpen || !this.hasGathered) return null
    return [...this.files.values()].map(
      ({ name, bytes, modifiedAt, state }) => ({
        name,
        modifiedAt,
        byteCount: bytes.length,
        isDownloaded: state === 'current' || state === 'uploading',
        isUploaded: state !== 'uploading',
        uploadErrorCode:
          state === 'uploading' ? this.uploadErrorCode : undefined
      })
    )
  }

  async startDownload(name: string) {
    const file = this.files.get(name)
    if (file?.state === 'listed') file.state = 'downloading'
  }

  async readFile(name: string, encoding: FileEncoding) {
    this.checkAccess(name)
    const file = this.files.get(name)
    if (file?.state === 'listed' || file?.state === 'downloading') {
      throw new Error(`Coordination timeout for name "${name}"`)
    }
    return file?.bytes.toString(encoding) ?? null
  }

  async writeFile(name: string, contents: string, encoding: FileEncoding) {
    this.checkAccess(name)
    const version = createFileVersion(name, contents, encoding)
    this.files.set(name, { ...version, state: 'uploading' })
    this.writtenNames.push(name)
    this.changes.emit()
  }

  async deleteFile(name: string) {
    this.checkAccess(name)
    this.files.delete(name)
    this.deletedNames.add(name)
    this.changes.emit()
  }

  addListener(_event: 'onChange', listener: () => void) {
    return { remove: this.changes.subscribe(listener) }
  }

  private checkAccess(name: string) {
    if (this.shouldRefuse(name))
      throw new Error(`Injected refusal for name "${name}"`)
  }
}
