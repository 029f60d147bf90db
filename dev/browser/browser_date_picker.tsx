import type { ReactElement } from 'react'
import { isCalendarDate } from '../../src/domain/calendar_date'
import { fonts } from '../../src/presentation/theme/tokens'
import type { DatePickerProps } from '../../src/services/date_picker/date_picker'

/** Uncontrolled, because the browser reports an empty value for a partial date. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      style={{
        padding: 12,
        background: 'transparent',
        border: `2px solid ${props.accentColor}`,
        borderRadius: 12,
        font: `16px ${fonts.regular}`,
        colorScheme: props.colorScheme
      }}
      onChange={({ target }) => {
        if (isCalendarDate(target.value)) props.onChange(target.value)
      }}
    />
  )
}
