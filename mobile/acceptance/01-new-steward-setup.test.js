import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton } from '@dev/testing/controls'
import { renderWithServer } from '@dev/testing/renderApp'
import { createEmail, readOneTimeCode } from '@dev/testing/serverAccounts'

test('a new steward creates a zone, arrives at Data import and finds Live empty', async () => {
  const email = createEmail()
  await renderWithServer()

  fireEvent.press(await screen.findByRole('tab', { name: 'One-time code' }))
  fireEvent.changeText(screen.getByLabelText('E-mail'), email)
  await pressButton('Send code')
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), await readOneTimeCode(email))
  await pressButton('Not now')
  fireEvent.changeText(await screen.findByLabelText('Zone name'), 'Test Zone')
  await screen.findByText('CNY · Chinese Yuan')
  await pressButton('Create zone')

  expect(await screen.findByRole('heading', { name: 'Data import' })).toBeOnTheScreen()
  expect(screen.getByText('Test Zone')).toBeOnTheScreen()
  await pressButton('Back')
  expect(await screen.findByText('No records today')).toBeOnTheScreen()
})
