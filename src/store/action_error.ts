export type ActionErrorCode =
  'locked' | 'petDeleted' | 'productUnavailable' | 'storageUnreadable'

/** A refusal by a rule of the app. The owner sees a message for its `code`, or the Unlock sheet. */
export class ActionError extends Error {
  constructor(
    readonly code: ActionErrorCode,
    message: string
  ) {
    super(message)
  }
}
