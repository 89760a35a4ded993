import { parseISO } from 'date-fns/parseISO'

import { formatIsoDate } from '@/utils/dateFormat'

const INPUT_STYLE = { marginTop: 8, padding: 12, fontSize: 15 }

/** Takes the props of `@react-native-community/datetimepicker`. */
export function BrowserDatePicker({ value, minimumDate, maximumDate, onValueChange }) {
  return (
    <input
      type="date"
      required
      defaultValue={formatIsoDate(value)}
      min={formatIsoDate(minimumDate)}
      max={formatIsoDate(maximumDate)}
      onChange={(event) =>
        event.target.validity.valid && onValueChange(event, parseISO(event.target.value))
      }
      style={INPUT_STYLE}
    />
  )
}
