import { screen } from '@testing-library/react-native'

import { enterText, pressButton } from '@dev/testing/controls'
import { renderWithServer } from '@dev/testing/renderApp'
import { createEmail } from '@dev/testing/serverAccounts'
import { signInWithCode } from '@dev/testing/signInActions'

test('a new steward creates a zone, arrives at Data import and finds Live empty', async () => {
  await renderWithServer()

  await signInWithCode(createEmail())
  await enterText('Zone name', 'Test Zone')
  await screen.findByText('CNY · Chinese Yuan')
  await pressButton('Create zone')

  expect(await screen.findByRole('heading', { name: 'Data import' })).toBeOnTheScreen()
  expect(screen.getByText('Test Zone')).toBeOnTheScreen()
  await pressButton('Back')
  expect(await screen.findByText('No records today')).toBeOnTheScreen()
})
