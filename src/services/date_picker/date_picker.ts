import type { CalendarDate } from '../../domain/calendar_date'
import type { Language } from '../../domain/settings'

export interface DatePickerProps {
  label: string
  value: CalendarDate
  minimumDate: CalendarDate
  maximumDate: CalendarDate
  language: Language
  colorScheme: 'light' | 'dark'
  accentColor: string
  onChange: (date: CalendarDate) => void
}
