import { fireEvent, screen } from '@testing-library/react-native'

import { i18n } from '@/locales'

/** Opens the filter pill labelled `label`, picks `value` and presses Done. */
export async function chooseFilterOption(label, value) {
  fireEvent.press(screen.getByRole('button', { name: label }))
  fireEvent(await screen.findByTestId('option-picker'), 'valueChange', value)
  fireEvent.press(await screen.findByRole('button', { name: i18n.t('ui.done') }))
}

/** Opens the tooltip of a point as a screen reader does. The chart must have no selection. */
export function selectChartPoint(label, pointIndex) {
  for (let index = 0; index <= pointIndex; index += 1) {
    fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
  }
}
