/** An upload starts after a full interval of this length without a push. */
export const UPLOAD_DELAY_MILLISECONDS = 2000

export const RETRY_DELAY_MILLISECONDS = 30_000
