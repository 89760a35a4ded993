import { screen } from '@testing-library/react-native'

import { pressButton } from '@dev/testing/controls'
import { chooseCsvFile } from '@dev/testing/importActions'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const CSV_TEXT = buildTradeCsv([
  '2026-03-02 00:04,import,customs,3,612.40,2.4,55.73,Toys,25-34',
  '2026-03-02 00:09,export,customs,1,88.00,0.6,0,Toys,18-24',
  '2026-03-02 00:15,import,customs,2,-240.00,1.8,21.84,Toys,25-34',
  '2026-03-03 00:21,import,customs,6,1290.75,5.2,117.46,Toys,45-54',
])

test('a file with one negative value is previewed and committed as 3 valid rows and 1 rejected', async () => {
  const app = await renderWithServer({ account: await createSteward(), path: '/imports' })

  await chooseCsvFile(app, { name: 'customs.csv', content: CSV_TEXT })

  expect(await screen.findByTestId('valid-row-count')).toHaveTextContent('Valid rows3')
  expect(screen.getByTestId('rejected-row-count')).toHaveTextContent(/^Rejected rows\W*1$/)
  expect(screen.getByText('Line 4, Goods value: The number must be 0 or more.')).toBeOnTheScreen()
  expect(screen.getByText('Trade records · 2 – 3 Mar 2026')).toBeOnTheScreen()
  expect(screen.getByText('¥1,991.15')).toBeOnTheScreen()

  await pressButton('Commit 3 rows')

  expect(await screen.findByRole('button', { name: /customs\.csv/ })).toHaveTextContent(
    /3 valid1 rejected/,
  )
})
