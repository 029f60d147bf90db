import type { StoreApi } from 'zustand/vanilla'
import { isDraft, isDraftObsolete, type Draft } from '../domain/draft'
import type { AppState } from './app_state'
import { STORAGE_KEYS, type RecordStorage } from './record_storage'

const WRITE_DELAY_MILLISECONDS = 400

/** Holds drafts outside the app state, so that typing re-renders no other page. */
export class DraftStore {
  private drafts: Draft[] = []
  private writeTimer: ReturnType<typeof setTimeout> | undefined
  private hasUnwrittenChanges = false

  constructor(
    private readonly recordStorage: RecordStorage,
    private readonly state: StoreApi<AppState>
  ) {}

  async loadDrafts(): Promise<void> {
    this.drafts = await this.recordStorage.readRecords(
      STORAGE_KEYS.drafts,
      isDraft
    )
  }

  /** Without `treatmentId`, returns the draft of the pet's new treatment. */
  findDraft(petId: string, treatmentId: string | undefined): Draft | undefined {
    return this.drafts.find(
      (draft) =>
        draft.petId === petId &&
        (treatmentId ? draft.treatmentId === treatmentId : draft.isNew) &&
        !this.isObsolete(draft)
    )
  }

  setDraft(draft: Draft): void {
    this.replaceDrafts([...this.listOtherDrafts(draft.treatmentId), draft])
  }

  removeDraft(treatmentId: string): void {
    this.keepDrafts(this.listOtherDrafts(treatmentId))
  }

  removeObsoleteDrafts(): void {
    this.keepDrafts(this.drafts.filter((draft) => !this.isObsolete(draft)))
  }

  /** Writes now. A failure shows in the form, and the next call tries again. */
  async flushDrafts(): Promise<void> {
    clearTimeout(this.writeTimer)
    this.writeTimer = undefined
    if (!this.hasUnwrittenChanges) return
    this.hasUnwrittenChanges = false
    try {
      await this.recordStorage.writeRecords(STORAGE_KEYS.drafts, this.drafts)
      this.state.setState({ hasDraftFailure: false })
    } catch {
      this.hasUnwrittenChanges = true
      this.state.setState({ hasDraftFailure: true })
    }
  }

  private isObsolete(draft: Draft): boolean {
    const { documents } = this.state.getState()
    return isDraftObsolete(draft, documents.get(draft.petId))
  }

  private listOtherDrafts(treatmentId: string): Draft[] {
    return this.drafts.filter((draft) => draft.treatmentId !== treatmentId)
  }

  private keepDrafts(remainingDrafts: Draft[]): void {
    if (remainingDrafts.length === this.drafts.length) return
    this.replaceDrafts(remainingDrafts)
    void this.flushDrafts()
  }

  // A running timer is not restarted, so continuous typing is still written.
  private replaceDrafts(drafts: Draft[]): void {
    this.drafts = drafts
    this.hasUnwrittenChanges = true
    this.writeTimer ??= setTimeout(
      () => void this.flushDrafts(),
      WRITE_DELAY_MILLISECONDS
    )
  }
}
