import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

const INPUT_STYLE = { marginTop: 8, padding: 12, fontSize: 15 }

function formatInputValue(date) {
  return date && lightFormat(date, 'yyyy-MM-dd')
}

/** Takes the props of `@react-native-community/datetimepicker`. */
export function BrowserDatePicker({ value, minimumDate, maximumDate, onValueChange }) {
  return (
    <input
      type="date"
      required
      defaultValue={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate) ?? '9999-12-31'}
      onChange={(event) =>
        event.target.validity.valid && onValueChange(event, parseISO(event.target.value))
      }
      style={INPUT_STYLE}
    />
  )
}
