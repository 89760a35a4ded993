import { fireEvent, screen, within } from '@testing-library/react-native'

import { i18n } from '@/locales'

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('confirm-dialog'))
  fireEvent.press(dialog.getByRole('button', { name }))
}

/** Opens the filter pill labelled `label`, picks `value` and presses Done. */
export async function chooseFilterOption(label, value) {
  await pressButton(label)
  fireEvent(await screen.findByTestId('option-picker'), 'valueChange', value)
  await pressButton(i18n.t('ui.done'))
}

/** Opens the tooltip of a point as a screen reader does. The chart must have no selection. */
export function selectChartPoint(label, pointIndex) {
  for (let index = 0; index <= pointIndex; index += 1) {
    fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
  }
}
