import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { tones } from '@/theme'
import { createStandInApi } from '@dev/stand-in'
import {
  chooseFilterOption,
  pressButton,
  pressControl,
  selectChartPoint,
} from '@dev/testing/controls'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const path = '/analysis'
const TRADE_CSV = buildTradeCsv([
  '2024-03-05,import,mall,1,640.16,1,0,Electronics,25-34',
  '2025-02-05,import,mall,1,1000.25,1,0,Electronics,25-34',
  '2025-02-06,export,customs,1,2000,1,0,=1+1,25-34',
  '2025-03-01,import,mall,7,600.15,1,0,Electronics,25-34',
  '2025-03-02,import,mall,2,200.05,1,0,Electronics,unknown',
  '2025-03-03,export,customs,4,3200.80,1,0,=1+1,35-44',
])

function getBreakdownRows() {
  const breakdown = within(screen.getByTestId('analysis-breakdown'))
  return breakdown.getAllByRole('button', { name: /%/ })
}

describe('with the server', () => {
  let account

  beforeAll(async () => {
    account = await createSteward()
    await importCsv(account, TRADE_CSV, 'trade')
  })

  async function openAnalysis(options) {
    const app = await renderWithServer({ account, path, ...options })
    await screen.findByTestId('analysis-breakdown')
    return app
  }

  test('ranks the categories of the last month with data, with value, change and share', async () => {
    await openAnalysis()
    const [firstRow, secondRow] = getBreakdownRows()

    expect(firstRow).toHaveTextContent('=1+1¥3,201▲ 60.0%80.0% share')
    expect(secondRow).toHaveTextContent('Electronics¥800.20▼ 20.0%20.0% share')
    expect(screen.getByText('1 – 31 Mar 2025 against 1 – 28 Feb 2025')).toBeOnTheScreen()
  })

  test('lists a fall of exactly 20% as a weak point, with its year-on-year change', async () => {
    await openAnalysis()

    expect(screen.getByTestId('declining-categories')).toHaveTextContent(
      /Electronics¥1,000 → ¥800.20▲ 25.0%year on year▼ 20.0%/,
    )
  })

  test('shows the unknown age band', async () => {
    await openAnalysis()
    fireEvent.press(screen.getByRole('tab', { name: 'Age band' }))

    expect(await screen.findByText('Unknown')).toBeOnTheScreen()
  })

  test('ranks days by value, and a tap shows the exact values', async () => {
    await openAnalysis()
    fireEvent.press(screen.getByRole('tab', { name: 'Time' }))
    fireEvent.press(await screen.findByText('3 Mar 2025'))

    expect(getBreakdownRows()[0]).toHaveTextContent(/^3 Mar 2025¥3,200.80/)
  })

  test.each([
    ['Period', '2025-02', /Goods value, Feb 2025¥3,000/],
    ['Metric', 'orderCount', /Orders, Mar 202513$/],
    ['Direction', 'export', /¥3,201/],
    ['Source', 'mall', /¥800.20/],
  ])('applies the filter %s = %s', async (label, value, expectedHeadline) => {
    await openAnalysis()
    await chooseFilterOption(label, value)

    await waitFor(() =>
      expect(screen.getByHintText(/exact value/)).toHaveTextContent(expectedHeadline),
    )
  })

  test('changes the period length in the period sheet', async () => {
    await openAnalysis()
    await pressButton('Period')
    await pressControl('tab', 'Quarter')
    await pressButton('Done')

    expect(await screen.findByText('Goods value, 2025 Q1')).toBeOnTheScreen()
  })

  test('opens the trend and the age split of a tapped category', async () => {
    await openAnalysis()
    fireEvent.press(getBreakdownRows()[1])

    expect(await screen.findByText('75.0%')).toBeOnTheScreen()
    selectChartPoint('Goods value over time', 0)
    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/1 Mar 2025.*¥600.15/)
  })

  test('shows the first category in detail on a tablet', async () => {
    await openAnalysis({ isTablet: true })

    expect(await screen.findByText('35–44')).toBeOnTheScreen()
  })

  test('shares the table as CSV with exact values', async () => {
    const app = await openAnalysis()
    fireEvent.press(screen.getByRole('button', { name: 'Share as CSV' }))

    const [{ fileName, text }] = app.device.sharedFiles
    expect(fileName).toBe('analysis-2025-03-category-goodsValue-both.csv')
    expect(text.split('\r\n').slice(1)).toEqual([
      `"'=1+1",3200.80,80.0,3200.80,2000.00,60.0,`,
      'Electronics,800.20,20.0,800.20,1000.25,-20.0,25.0',
    ])
  })

  test.each([
    ['en', 'green'],
    ['zh', 'red'],
  ])('shows a rise in %s as %s', async (language, expectedTone) => {
    await openAnalysis({ language })

    expect(screen.getByText('▲ 60.0%')).toHaveStyle({ color: tones[expectedTone].text })
  })
})

describe('with the stand-in', () => {
  test('compares a running period with the whole earlier period on request', async () => {
    const app = await renderWithStandIn({ path })
    await pressControl('switch', 'Compare with the whole of Mar 2026')

    expect(await screen.findByText('on Mar 2026')).toBeOnTheScreen()
    expect(String(app.getRequests('GET /analysis').at(-1).query.compareWholePeriod)).toBe('true')
  })

  test('leads a steward from an empty period to Data import', async () => {
    const api = createStandInApi()
    api.state.analysis.total = null
    const app = await renderWithStandIn({ api, path })
    await pressButton('Open Data import')

    await waitFor(() => expect(app.getPathname()).toBe('/imports'))
  })

  test('recovers from a failed request with Retry', async () => {
    const api = createStandInApi()
    api.fail('GET /analysis')
    const app = await renderWithStandIn({ api, path })
    await app.advanceTime(10_000)
    api.restore('GET /analysis')
    await pressButton('Retry')

    expect(await screen.findByText('Toys')).toBeOnTheScreen()
  })

  test('shows no figures of another filter when the chosen one is not cached offline', async () => {
    const app = await renderWithStandIn({ path })
    await screen.findByText('Toys')
    await app.setOnline(false)
    await chooseFilterOption('Metric', 'taxPaid')

    expect(await screen.findByText('Not saved on this device yet')).toBeOnTheScreen()
    expect(screen.queryByText('Toys')).toBeNull()
  })
})
