export const RECORD_BATCH_SIZE = 500

/** Calls `visitItem` for each of `items`, and yields to the event loop between batches. */
export async function visitInBatches<Item>(
  items: Item[],
  visitItem: (item: Item) => void
): Promise<void> {
  for (let start = 0; start < items.length; start += RECORD_BATCH_SIZE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0))
    items.slice(start, start + RECORD_BATCH_SIZE).forEach(visitItem)
  }
}
