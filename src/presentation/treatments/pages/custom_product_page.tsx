import type { ReactElement } from 'react'
import {
  COVER_TYPES,
  customProductFormSchema,
  type CoverType,
  type CustomProductFormValues
} from '../../../domain/product'
import { hasChangedFields } from '../../../domain/record'
import { addCustomProduct } from '../../../store/product_actions'
import { ChoiceButton } from '../../components/choice_button'
import { Field } from '../../components/field'
import { FormScreen } from '../../components/form_screen'
import { Card } from '../../components/layout'
import { Notice } from '../../components/notice'
import { TextField } from '../../components/text_field'
import { useAppStore } from '../../hooks/use_app_store'
import { useForm } from '../../hooks/use_form'
import { useLeaveGuard } from '../../hooks/use_leave_guard'
import { useLocale } from '../../hooks/use_locale'
import type { PetPageProps } from '../../navigation/with_pet_history'
import { COVER_ICONS } from '../../theme/icons'

export function CustomProductPage({
  history: { pet },
  route,
  navigation
}: PetPageProps<'CustomProduct'>): ReactElement {
  const { t } = useLocale()
  const store = useAppStore()
  const initialValues: CustomProductFormValues = {
    name: route.params.initialName,
    covers: [],
    protectionDays: ''
  }
  const form = useForm({
    initialValues,
    schema: customProductFormSchema,
    onSubmit: saveProduct
  })
  const { values } = form
  const allowLeave = useLeaveGuard(hasChangedFields(initialValues, values))

  async function saveProduct(
    submitted: CustomProductFormValues
  ): Promise<void> {
    const product = await addCustomProduct(store, pet.species, submitted)
    allowLeave()
    navigation.popTo(
      'TreatmentForm',
      { petId: pet.id, pickedProductId: product.id },
      { merge: true }
    )
  }

  function toggleCover(coverType: CoverType): void {
    form.setValue(
      'covers',
      values.covers.includes(coverType)
        ? values.covers.filter((type) => type !== coverType)
        : [...values.covers, coverType]
    )
  }

  return (
    <FormScreen
      title={t('products.custom')}
      submitLabel={t('products.use')}
      form={form}
    >
      <Card>
        <TextField
          label={t('products.name')}
          value={values.name}
          error={form.getFieldError('name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(text) => form.setValue('name', text)}
        />
        <Field
          label={t('products.covers')}
          error={form.getFieldError('covers')}
        >
          {COVER_TYPES.map((coverType) => (
            <ChoiceButton
              key={coverType}
              role="checkbox"
              icon={COVER_ICONS[coverType]}
              label={t(`coverType.${coverType}`)}
              isChecked={values.covers.includes(coverType)}
              onPress={() => toggleCover(coverType)}
            />
          ))}
        </Field>
        <TextField
          label={t('products.protectionDays')}
          hint={t('products.protectionDaysHint')}
          value={values.protectionDays}
          error={form.getFieldError('protectionDays')}
          inputMode="numeric"
          onChangeText={(text) => form.setValue('protectionDays', text)}
        />
        <Notice tone="neutral" message={t('products.customHint')} />
      </Card>
    </FormScreen>
  )
}
