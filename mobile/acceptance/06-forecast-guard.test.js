import { screen } from '@testing-library/react-native'

import { buildMonthlyTotalsCsv } from '@dev/testing/monthlyTotalsCsv'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'

test('with 60 months of data, Run is disabled with the reason "needs 72 months"', async () => {
  const steward = await createSteward()
  await importCsv(steward, buildMonthlyTotalsCsv(60), 'macro')

  await renderWithServer({ account: steward, path: '/forecast' })

  expect(await screen.findByRole('button', { name: 'Run forecast' })).toBeDisabled()
  expect(screen.getByText('A forecast needs 72 months')).toBeOnTheScreen()
  expect(screen.getByText('60 of 72 consecutive months have records.')).toBeOnTheScreen()
  expect(screen.getByText('Missing: Jan – Dec 2020')).toBeOnTheScreen()
})
