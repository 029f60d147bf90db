import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native'
import type { CalendarDate } from '../../../domain/calendar_date'
import type { Pet } from '../../../domain/pet'
import { getExpiryDate, type ProductSnapshot } from '../../../domain/treatment'
import { EARLIEST_GIVEN_DATE } from '../../../domain/treatment_form'
import { formatDate } from '../../../i18n/date_formats'
import {
  formatCovers,
  getLabelNote,
  joinDetails,
  joinSpoken
} from '../../../i18n/labels'
import { AppText } from '../../components/app_text'
import { Field, useOutlineStyle } from '../../components/field'
import { Icon } from '../../components/icon'
import { Card } from '../../components/layout'
import { Notice } from '../../components/notice'
import { TextField } from '../../components/text_field'
import { Touchable } from '../../components/touchable'
import { useAppState, useServices } from '../../hooks/use_app_store'
import { useFontScale } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { useAppColorScheme, useColors } from '../../theme/theme'
import { spacing } from '../../theme/tokens'
import type { TreatmentForm } from '../use_treatment_form'

/** The date and lot fields share a line when each can be this wide. */
const MIN_FIELD_WIDTH = 140

interface DoseCardProps {
  pet: Pet
  form: TreatmentForm
}

function ProductField({ pet, form }: DoseCardProps): ReactElement {
  const { t } = useLocale()
  const navigation = useNavigation()
  const { product } = form.values
  const error = form.getFieldError('product')
  const outlineStyle = useOutlineStyle({ hasError: !!error })
  const label = t('treatment.product', { name: pet.name })
  const name = product?.productNameSnapshot ?? t('treatment.chooseProduct')
  const details =
    product &&
    joinDetails([
      formatCovers(t, product.coversSnapshot),
      t('common.dayCount', { count: product.protectionDaysSnapshot })
    ])

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={joinSpoken([label, name, details])}
        style={[outlineStyle, styles.control]}
        onPress={() => navigation.navigate('ProductPicker', { petId: pet.id })}
      >
        <View style={styles.productText}>
          <AppText weight="medium" color={product ? 'text' : 'primary'}>
            {name}
          </AppText>
          {details && (
            <AppText size="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="text" />
      </Touchable>
    </Field>
  )
}

interface ExpiryPreviewProps {
  product: ProductSnapshot
  givenDate: CalendarDate
}

function ExpiryPreview({
  product,
  givenDate
}: ExpiryPreviewProps): ReactElement {
  const { t, language } = useLocale()
  const today = useAppState((state) => state.today)
  const expiryDate = getExpiryDate({ ...product, givenDate })
  const date = formatDate(expiryDate, language)
  const labelNote = getLabelNote(t, product.productId)
  return (
    <>
      {expiryDate >= today ? (
        <Notice
          tone="success"
          message={t('treatment.protectsUntil', { date })}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="shield-outline"
          message={t('treatment.protectionEnded', { date })}
        />
      )}
      {labelNote && (
        <Notice tone="warning" icon="information" message={labelNote} />
      )}
    </>
  )
}

/** The product, date and lot number, and the expiry date that they give. */
export function DoseCard({ pet, form }: DoseCardProps): ReactElement {
  const { product, givenDate, lotNumber } = form.values
  const { t, language } = useLocale()
  const { DatePicker } = useServices()
  const colors = useColors()
  const colorScheme = useAppColorScheme()
  const today = useAppState((state) => state.today)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const dateError = form.getFieldError('givenDate')
  const outlineStyle = useOutlineStyle({
    isActive: isPickerOpen,
    hasError: !!dateError
  })
  const halfStyle: ViewStyle = {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: MIN_FIELD_WIDTH * useFontScale()
  }
  const dateText = formatDate(givenDate, language)

  function togglePicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(!isPickerOpen)
  }

  return (
    <Card>
      <ProductField pet={pet} form={form} />
      <View style={styles.fieldPair}>
        <View style={halfStyle}>
          <Field label={t('treatment.dateGiven')} error={dateError}>
            <Touchable
              aria-label={joinSpoken([t('treatment.dateGiven'), dateText])}
              aria-expanded={isPickerOpen}
              style={[outlineStyle, styles.control]}
              onPress={togglePicker}
            >
              <Icon name="calendar" color="text" />
              <AppText>{dateText}</AppText>
            </Touchable>
          </Field>
        </View>
        <View style={halfStyle}>
          <TextField
            label={t('treatment.lotNumber')}
            placeholder={t('common.optional')}
            value={lotNumber}
            error={form.getFieldError('lotNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
            onChangeText={(text) => form.setValue('lotNumber', text)}
          />
        </View>
      </View>
      {isPickerOpen && (
        <View style={styles.picker}>
          <DatePicker
            label={t('treatment.dateGiven')}
            value={givenDate}
            minimumDate={EARLIEST_GIVEN_DATE}
            maximumDate={givenDate > today ? givenDate : today}
            language={language}
            colorScheme={colorScheme}
            accentColor={colors.primary}
            onChange={(date) => form.setValue('givenDate', date)}
          />
        </View>
      )}
      {product && <ExpiryPreview product={product} givenDate={givenDate} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm
  },
  productText: { flex: 1 },
  fieldPair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The native calendar needs the card's full width on a small phone.
  picker: { marginHorizontal: -spacing.lg, alignItems: 'center' }
})
