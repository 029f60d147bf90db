/** `pending` is offline or uploading. `off` means that there is no iCloud account. */
export type SyncStatus =
  'off' | 'pending' | 'synced' | 'storageFull' | 'accountChanged' | 'failed'
