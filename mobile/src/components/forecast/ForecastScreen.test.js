import { fireEvent, screen, within } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { pressButton, pressControl, selectChartPoint } from '@dev/testing/controls'
import { renderWithStandIn } from '@dev/testing/renderApp'

const NO_RESULT = { result: null, points: [], mape: null, variablesUsed: null, latestRun: null }

/** `forecast`, `result` and `run` override fields of the stand-in's response. */
function openForecast({ role = 'steward', forecast, result, run, ...options } = {}) {
  const api = createStandInApi({ role })
  Object.assign(api.state.forecast.result, result)
  Object.assign(api.state.forecast.latestRun, run)
  Object.assign(api.state.forecast, forecast)
  return renderWithStandIn({ api, path: '/forecast', ...options })
}

describe('result', () => {
  test.each([false, true])(
    'shows the total, the run and its errors (tablet: %s)',
    async (isTablet) => {
      await openForecast({ isTablet })

      expect(await screen.findByText('¥13.8M')).toBeOnTheScreen()
      expect(screen.getByText('Zone data · Ensemble · run 5 Jan 2026')).toBeOnTheScreen()
      expect(screen.root).toHaveTextContent(/6\.1%Error \(MAPE\)13\.0%Repeating last year/)
      expect(screen.getByText('Gaussian process · Neural network')).toBeOnTheScreen()
      expect(screen.getByText('396 used, 4 dropped')).toBeOnTheScreen()
    },
  )

  test('requests the chosen metric', async () => {
    const app = await openForecast()

    fireEvent.press(screen.getByRole('tab', { name: 'Orders' }))
    await app.advanceTime(1)

    expect(app.getRequests('GET /forecast').at(-1).query.metric).toBe('orderCount')
  })

  test('the closer view starts 24 months before the predictions', async () => {
    await openForecast()

    await pressControl('tab', 'Last 24 months')
    selectChartPoint('Forecast by month', 0)

    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/Jan 2024/)
  })

  test('lists each driver with its lead and direction', async () => {
    await openForecast()

    await screen.findByText('What moves this forecast')
    expect(screen.root).toHaveTextContent(
      /Festival dayssame month\W*When it rises, the forecast falls/,
    )
    expect(screen.root).toHaveTextContent(
      /per yen4 months earlier\W*When it rises, the forecast rises/,
    )
  })

  test('names a driver in Chinese', async () => {
    await openForecast({ language: 'zh' })

    expect(await screen.findByText('日元兑人民币汇率')).toBeOnTheScreen()
    expect(screen.getByText('领先4个月')).toBeOnTheScreen()
  })

  test.each([
    ['no driver', { result: { drivers: [] } }, /No single variable stood out/],
    ['a changed history', { forecast: { hasHistoryChanged: true } }, /history has changed/],
    ['the macro scope', { result: { scope: 'macro' } }, /national trade, not of the zone/],
  ])('explains a forecast with %s', async (_, overrides, expectedText) => {
    await openForecast(overrides)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('lists the error of each held-out month', async () => {
    await openForecast()

    await pressButton('Show each month')

    expect(within(screen.getByTestId('holdout-card')).getAllByText('6.1%')).toHaveLength(12)
  })

  test('shares the 12 months with exact values', async () => {
    const app = await openForecast()

    await pressButton(/CSV/)
    await app.advanceTime(1)

    const lines = app.device.sharedFiles[0].text.trim().split('\r\n')
    expect(lines).toHaveLength(13)
    expect(lines[0]).toBe('Month,Predicted (CNY),Low (CNY),High (CNY),YoY (%)')
    expect(lines[1]).toBe('2026-01,1150000.00,1050000.00,1260000.00,15.0')
  })
})

describe('run', () => {
  test('shows queued, running and done at successive polls', async () => {
    const app = await openForecast()

    await pressButton('Run forecast')
    expect(await screen.findByRole('button', { name: 'Queued…' })).toBeDisabled()

    const run = app.api.state.forecast.latestRun
    Object.assign(run, { state: 'running', startedAt: '2026-04-11T14:00:01+08:00' })
    await app.advanceTime(3100)
    expect(screen.getByRole('button', { name: 'Running…' })).toBeDisabled()

    Object.assign(run, { state: 'done', finishedAt: '2026-04-11T14:00:05+08:00' })
    await app.advanceTime(3100)
    expect(screen.getByText('The forecast is ready')).toBeOnTheScreen()
    expect(screen.getByTestId('run-steps')).toHaveTextContent(
      /Queued14:00:00.*Running14:00:01.*Done14:00:05/,
    )
  })

  test('does not poll without an active run', async () => {
    const app = await openForecast()

    await app.advanceTime(30_000)

    expect(app.getRequests('GET /forecast')).toHaveLength(1)
  })

  test('a failed run gives its reason and keeps the previous result', async () => {
    await openForecast({ run: { state: 'failed', error: 'worker_lost' } })

    expect(await screen.findByText(/service stopped during this run/)).toBeOnTheScreen()
    expect(screen.getByText('¥13.8M')).toBeOnTheScreen()
  })

  test('a 409 shows the one-run-per-zone message', async () => {
    const app = await openForecast()
    app.api.refuse('POST /forecast/runs', { status: 409, code: 'forecast_run_active' })

    await pressButton('Run forecast')

    expect(await screen.findByText(/Only one can run per zone/)).toBeOnTheScreen()
  })

  test('is disabled offline', async () => {
    const app = await openForecast()
    await screen.findByText('¥13.8M')

    await app.setOnline(false)

    expect(screen.getByRole('button', { name: 'Run forecast' })).toBeDisabled()
  })

  test('is not offered to an operator', async () => {
    await openForecast({ role: 'operator', forecast: NO_RESULT })

    expect(await screen.findByText(/once a data steward has run a forecast/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Run forecast' })).toBeNull()
  })

  test('lists missing months as ranges', async () => {
    const missingMonths = ['2021-11', '2021-12', '2022-01', '2024-06']
    const eligibility = {
      canRun: false,
      scope: 'zone',
      monthCount: 68,
      requiredMonthCount: 72,
      missingMonths,
    }

    await openForecast({ forecast: { ...NO_RESULT, eligibility } })

    expect(await screen.findByText('Missing: Nov 2021 – Jan 2022, Jun 2024')).toBeOnTheScreen()
  })
})
