import { screen, within } from '@testing-library/react-native'

import { pressButton, selectChartPoint } from '@dev/testing/controls'
import { buildMonthlyTotalsCsv } from '@dev/testing/monthlyTotalsCsv'
import { renderWithServer } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'

const RUN_TIMEOUT_MS = 50_000

test('a run on 72 months shows queued, running and done, and draws 12 points with bands', async () => {
  const steward = await createSteward()
  await importCsv(steward, buildMonthlyTotalsCsv(72), 'macro')
  await renderWithServer({ account: steward, path: '/forecast' })

  await pressButton('Run forecast')

  await screen.findByText('Predicted, Jan – Dec 2026', {}, { timeout: RUN_TIMEOUT_MS })
  expect(screen.getByTestId('run-steps')).toHaveTextContent(
    /Queued[\d:]{8}.*Running[\d:]{8}.*Done[\d:]{8}/,
  )
  expect(within(screen.getByTestId('prediction-table')).getAllByText(/^\w{3} 2026$/)).toHaveLength(
    12,
  )
  selectChartPoint('Forecast by month', 72 + 11)
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(
    /Dec 2026.*Predicted¥[\d,.]+80% band¥[\d,.]+ – ¥[\d,.]+/,
  )
})
