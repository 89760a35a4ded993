import { fireEvent, screen } from '@testing-library/react-native'
import { parseISO } from 'date-fns/parseISO'

/** Opens the date field named `label`, picks local midnight of `isoDate` and closes the picker. */
export async function pickDate(label, isoDate) {
  const field = await screen.findByRole('button', { name: label })
  fireEvent.press(field)
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, parseISO(isoDate))
  // The Android dialog closes by itself.
  if (screen.queryByTestId('date-picker')) fireEvent.press(field)
}
