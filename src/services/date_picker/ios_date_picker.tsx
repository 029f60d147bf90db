import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { getDatePart } from '../../domain/calendar_date'
import type { DatePickerProps } from './date_picker'

/**
 * The native picker uses the live time zone while Hermes caches an old one, so
 * every value is midnight UTC and the picker displays UTC.
 */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode="date"
      display="inline"
      timeZoneName="UTC"
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      value={new Date(props.value)}
      minimumDate={new Date(props.minimumDate)}
      maximumDate={new Date(props.maximumDate)}
      onValueChange={(_event, date) =>
        props.onChange(getDatePart(date.toISOString()))
      }
    />
  )
}
