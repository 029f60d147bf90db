export type ActionErrorCode = 'petDeleted' | 'productUnavailable'

/** A refusal by a rule of the app. Each `code` has a translated message. */
export class ActionError extends Error {
  constructor(
    readonly code: ActionErrorCode,
    message: string
  ) {
    super(message)
  }
}
