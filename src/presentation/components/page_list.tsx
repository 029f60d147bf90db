import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing } from '../theme/tokens'
import { Column } from './layout'

interface PageListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement
}

// By default FlashList would insert a new first row above the visible area.
const CONTENT_POSITION = { disabled: true }

/**
 * FlashList throws if a size arrives for an index that a shorter list no longer
 * has. A late layout event goes to the cell's current handler, or to none.
 */
function Cell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const handlerRef = useRef(onLayout)
  useLayoutEffect(() => {
    handlerRef.current = onLayout
    return () => {
      handlerRef.current = undefined
    }
  }, [onLayout])
  return (
    <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />
  )
}

/**
 * A virtualized list of cards. Rows are recycled, so they keep no state.
 * Do not pass deferred `data`: FlashList drops the layouts of removed rows while
 * it renders, and throws if such a row reports its size before the commit.
 */
export function PageList<Item>({
  renderCard,
  ...listProps
}: PageListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={CONTENT_POSITION}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Column style={styles.item}>{renderCard(item)}</Column>
      )}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md }
})
