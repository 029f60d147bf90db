/** The fields of every record that is stored and synced. */
export interface RecordMetadata<Kind extends string> {
  kind: Kind
  id: string
  /** Milliseconds since the epoch. The highest value of a record wins. */
  updatedAt: number
}

/** Returns a timestamp that exceeds the previous one even if the clock went back. */
export function createUpdateTimestamp(
  timestamp: number,
  previous: { updatedAt: number } | undefined
): number {
  return Math.max(timestamp, (previous?.updatedAt ?? 0) + 1)
}

/** Returns the entries of `values` that differ from `initialValues`. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values
): Partial<Values> {
  const changes: Partial<Values> = {}
  for (const field in values) {
    if (
      JSON.stringify(values[field]) !== JSON.stringify(initialValues[field])
    ) {
      changes[field] = values[field]
    }
  }
  return changes
}

export function hasChangedFields<Values extends object>(
  initialValues: Values,
  values: Values
): boolean {
  return Object.keys(getChangedFields(initialValues, values)).length > 0
}
