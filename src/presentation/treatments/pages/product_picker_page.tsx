import { useState, type ReactElement } from 'react'
import type { Product } from '../../../domain/product'
import { searchProducts } from '../../../domain/product_search'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { ListCard } from '../../components/list_row'
import { Screen, ScrollBody } from '../../components/screen'
import { SearchField } from '../../components/text_field'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { PetPageProps } from '../../navigation/with_pet_history'
import { createStylesHook } from '../../theme/theme'
import { radii, spacing } from '../../theme/tokens'
import { ProductRow } from '../components/product_row'

export function ProductPickerPage({
  history,
  navigation
}: PetPageProps<'ProductPicker'>): ReactElement {
  const { id: petId, name, species } = history.pet
  const { t } = useLocale()
  const styles = useStyles()
  const products = useAppState((state) => state.products)
  const [query, setQuery] = useState('')
  const { usedProducts, otherProducts } = searchProducts(
    products,
    history,
    query
  )

  function renderSection(
    title: string,
    sectionProducts: Product[]
  ): ReactElement | null {
    if (sectionProducts.length === 0) return null
    return (
      <>
        <AppText role="heading" size="label" weight="medium">
          {title}
        </AppText>
        <ListCard>
          {sectionProducts.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              shouldShowAliases={query.trim() !== ''}
              onPress={() =>
                navigation.popTo(
                  'TreatmentForm',
                  { petId, pickedProductId: product.id },
                  { merge: true }
                )
              }
            />
          ))}
        </ListCard>
      </>
    )
  }

  return (
    <Screen title={t('treatment.chooseProduct')} backButton="back">
      <ScrollBody>
        <SearchField
          label={t(`products.search.${species}`)}
          value={query}
          onChangeText={setQuery}
        />
        <Button
          variant="text"
          icon="plus"
          label={t('products.custom')}
          style={styles.custom}
          onPress={() =>
            navigation.navigate('CustomProduct', {
              petId,
              initialName: query.trim()
            })
          }
        />
        {renderSection(t('products.used', { name }), usedProducts)}
        {renderSection(t(`products.all.${species}`), otherProducts)}
        {usedProducts.length + otherProducts.length === 0 && (
          <EmptyState
            icon="magnify"
            title={t('products.noResultsTitle')}
            message={t(`products.noResultsMessage.${species}`)}
          />
        )}
      </ScrollBody>
    </Screen>
  )
}

const useStyles = createStylesHook((colors) => ({
  custom: {
    minHeight: 48,
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.card
  }
}))
