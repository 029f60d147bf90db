import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Product } from '../../../domain/product'
import { formatCovers } from '../../../i18n/labels'
import { deleteCustomProduct } from '../../../store/product_actions'
import { AppText } from '../../components/app_text'
import { IconButton } from '../../components/button'
import { ListRow } from '../../components/list_row'
import { useConfirm } from '../../feedback/confirm_provider'
import { useAction } from '../../hooks/use_action'
import { useAppStore } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { DOSAGE_FORM_ICONS } from '../../theme/icons'
import { spacing } from '../../theme/tokens'

function RemoveProductButton({ product }: { product: Product }): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const confirm = useConfirm()
  const runAction = useAction()

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('products.removeTitle', { product: product.name }),
      message: t('products.removeMessage'),
      confirmLabel: t('products.removeConfirm'),
      isDestructive: true
    })
    if (isConfirmed) await deleteCustomProduct(store, product.id)
  }

  return (
    <IconButton
      label={t('products.remove', { product: product.name })}
      icon="trash-can-outline"
      iconSize={20}
      color="textSecondary"
      style={styles.remove}
      onPress={() => runAction(confirmRemove)}
    />
  )
}

interface ProductRowProps {
  product: Product
  /** Explains why a search for another market's name found this product. */
  shouldShowAliases: boolean
  onPress: () => void
}

export function ProductRow({
  product,
  shouldShowAliases,
  onPress
}: ProductRowProps): ReactElement {
  const { t } = useLocale()
  const { name, covers, protectionDays, dosageForm, aliases = [] } = product
  const daysText = t('common.dayCount', { count: protectionDays })
  const subtitleLines = [formatCovers(t, covers)]
  if (shouldShowAliases && aliases.length > 0) {
    subtitleLines.push(t('products.aliases', { names: aliases.join(', ') }))
  }

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          icon={dosageForm ? DOSAGE_FORM_ICONS[dosageForm] : 'tag-outline'}
          title={name}
          subtitle={subtitleLines.join('\n')}
          spokenValue={daysText}
          onPress={onPress}
        >
          <AppText size="caption" color="textSecondary">
            {daysText}
          </AppText>
        </ListRow>
      </View>
      {!product.builtIn && <RemoveProductButton product={product} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
  remove: { marginRight: -spacing.md }
})
