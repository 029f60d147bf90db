import { isId, isObject } from './data_record'
import type { Treatment } from './treatment'

/** The text of a note that a remote version replaced. It never leaves the device. */
export interface ReplacedNote {
  id: string
  treatmentId: string
  notes: string
}

/** The form of a replaced note among the records of its pet's key. */
export interface StoredReplacedNote extends ReplacedNote {
  kind: 'replacedNote'
}

export function isStoredReplacedNote(
  value: unknown
): value is StoredReplacedNote {
  return (
    isObject(value) &&
    value.kind === 'replacedNote' &&
    isId(value.id) &&
    isId(value.treatmentId) &&
    typeof value.notes === 'string'
  )
}

/** Drops repeated texts, and those whose treatment is gone or contains them. */
export function selectRestorableNotes(
  replacedNotes: ReplacedNote[],
  treatments: Treatment[]
): ReplacedNote[] {
  if (replacedNotes.length === 0) return replacedNotes
  const currentNotesById = new Map(
    treatments.map(({ id, notes = '' }) => [id, notes])
  )
  const seenTexts = new Set<string>()
  return replacedNotes.filter(({ treatmentId, notes }) => {
    const currentNotes = currentNotesById.get(treatmentId)
    const text = `${treatmentId}/${notes}`
    if (currentNotes === undefined || seenTexts.has(text)) return false
    seenTexts.add(text)
    return !currentNotes.includes(notes)
  })
}
