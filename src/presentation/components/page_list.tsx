import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '../theme/tokens'
import { Column } from './layout'

interface PageListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement
}

// By default FlashList would insert a new first row above the visible area.
const CONTENT_POSITION = { disabled: true }

/** A virtualized list of cards. Rows are recycled, so they keep no state. */
export function PageList<Item>({
  renderCard,
  ...listProps
}: PageListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={CONTENT_POSITION}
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
