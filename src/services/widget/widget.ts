import type { Pet } from '../../domain/pet'
import type { ProtectionStatus } from '../../domain/protection'
import type { Unsubscribe } from '../subscription'
import type { WidgetLink } from './widget_links'

export type WidgetPet = Pick<
  Pet,
  'id' | 'name' | 'species' | 'photoAttachmentId'
>

/**
 * A status describes the pet due next. `dueDate` names that pet without a
 * status, so it is true on any day.
 */
export type WidgetState =
  ProtectionStatus | 'dueDate' | 'allProtected' | 'locked'

/** Everything that the widget shows on one day. The text is translated. */
export interface WidgetSnapshot {
  state: WidgetState
  pet?: WidgetPet
  title: string
  detail?: string
  link: WidgetLink
}

export interface WidgetEntry {
  /** The snapshot shows from this time until that of the next entry. */
  timestamp: number
  snapshot: WidgetSnapshot
}

export interface Widget {
  /** Replaces every entry. `entries` is oldest first, and shows at most one pet. */
  updateTimeline(entries: WidgetEntry[]): Promise<void>
  /** Also reports, once, the tap that launched the app. */
  onWidgetTap(listener: (link: WidgetLink) => void): Unsubscribe
}
