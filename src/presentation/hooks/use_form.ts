import { useFormik, type FormikValues } from 'formik'
import { useRef, useState } from 'react'
import type { AnyObjectSchema } from 'yup'
import type { ValidationCode } from '../../domain/validation'
import { useErrorHandler } from './use_action'
import { useLocale } from './use_locale'

interface FormOptions<Values> {
  initialValues: Values
  schema: AnyObjectSchema
  onSubmit: (values: Values) => Promise<void>
}

export interface Form<Values> {
  values: Values
  setValue<Field extends keyof Values & string>(
    field: Field,
    value: Values[Field]
  ): void
  resetValues(values: Values): void
  /** Field errors appear after the first attempt to save. */
  getFieldError(field: keyof Values): string | undefined
  /** Why the last attempt did not save. */
  submitError: string | undefined
  isSubmitting: boolean
  submitForm(): Promise<void>
}

/** Formik with translated errors. A failed save keeps every value. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit
}: FormOptions<Values>): Form<Values> {
  const { t } = useLocale()
  const handleError = useErrorHandler()
  const [saveError, setSaveError] = useState<string>()
  // Two taps can arrive before `isSubmitting` has disabled the button.
  const isSubmitPending = useRef(false)
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit
  })
  const errors = formik.submitCount > 0 ? formik.errors : undefined

  async function submitForm(): Promise<void> {
    if (isSubmitPending.current) return
    isSubmitPending.current = true
    setSaveError(undefined)
    try {
      await formik.submitForm()
    } catch (error) {
      setSaveError(handleError(error, submitForm))
    }
    isSubmitPending.current = false
  }

  return {
    values: formik.values,
    // `setFieldValue` would delete the key for undefined, which hides the change.
    setValue: (field, value) =>
      void formik.setValues((values) => ({ ...values, [field]: value })),
    resetValues: (values) => formik.resetForm({ values }),
    getFieldError(field) {
      const code = errors?.[field] as ValidationCode | undefined
      return code && t(`validation.${code}`)
    },
    submitError:
      errors && !formik.isValid ? t('errors.invalidForm') : saveError,
    isSubmitting: formik.isSubmitting,
    submitForm
  }
}
