import { screen } from '@testing-library/react-native'

import { pressButton, pressDialogButton } from '@dev/testing/controls'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const FIRST_CSV = buildTradeCsv(['2026-03-02,import,customs,1,100.25,1,1,Toys,25-34'])
const SECOND_CSV = buildTradeCsv(['2026-03-02,import,customs,1,40.50,1,1,Books,25-34'])

test('deleting a batch removes its rows from History', async () => {
  const steward = await createSteward()
  await importCsv(steward, FIRST_CSV, 'trade', 'first.csv')
  await importCsv(steward, SECOND_CSV, 'trade', 'second.csv')
  const app = await renderWithServer({ account: steward, path: '/history' })
  await screen.findAllByText('¥140.75')

  await app.openLink('/imports')
  await pressButton(/second\.csv/)
  await pressButton('Delete batch')
  await pressDialogButton('Delete')
  await screen.findByText('second.csv deleted')
  await app.goBack()

  await screen.findAllByText('¥100.25')
  expect(screen.queryByText(/140\.75/)).not.toBeOnTheScreen()
})
