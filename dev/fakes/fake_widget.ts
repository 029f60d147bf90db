import { Emitter, type Unsubscribe } from '../../src/services/subscription'
import type {
  Widget,
  WidgetEntry,
  WidgetSnapshot
} from '../../src/services/widget/widget'
import type { WidgetLink } from '../../src/services/widget/widget_links'

export class FakeWidget implements Widget {
  entries: WidgetEntry[] = []
  shouldFailUpdates = false
  /** Set before launch to simulate a cold start from the widget. */
  launchLink: WidgetLink | undefined
  private readonly taps = new Emitter<WidgetLink>()

  async updateTimeline(entries: WidgetEntry[]): Promise<void> {
    if (this.shouldFailUpdates) {
      throw new Error('FakeWidget.shouldFailUpdates is true')
    }
    this.entries = entries
  }

  onWidgetTap(listener: (link: WidgetLink) => void): Unsubscribe {
    if (this.launchLink) listener(this.launchLink)
    this.launchLink = undefined
    return this.taps.subscribe(listener)
  }

  /** Returns what the home screen shows now. */
  getVisibleSnapshot(): WidgetSnapshot | undefined {
    return this.entries.filter((entry) => entry.timestamp <= Date.now()).at(-1)
      ?.snapshot
  }

  tapWidget(link: WidgetLink): void {
    this.taps.emit(link)
  }
}
