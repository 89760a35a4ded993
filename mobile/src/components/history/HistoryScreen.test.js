import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createStandInApi } from '@dev/stand-in'
import { chooseFilterOption, selectChartPoint } from '@dev/testing/controls'
import { renderWithServer, renderWithStandIn } from '@dev/testing/renderApp'
import { createSteward, importCsv } from '@dev/testing/serverAccounts'
import { buildTradeCsv } from '@dev/testing/tradeCsv'

const TRADE_CSV = buildTradeCsv([
  '2017-01-15T10:00,import,customs,1,90,1,0,Toys,25-34',
  '2017-03-15T10:00,import,customs,1,80,1,0,Toys,25-34',
  '2017-03-16T10:00,export,customs,1,30,1,0,Toys,25-34',
  '2017-04-01T10:00,import,mall,1,1.365,1,0,Toys,25-34',
])
const MACRO_CSV = `month,scope,direction,goodsValue
2012-06,macro,export,5000`

let steward

beforeAll(async () => {
  steward = await createSteward()
  await importCsv(steward, TRADE_CSV)
  await importCsv(steward, MACRO_CSV, 'macro')
})

function findRow(period) {
  return screen.findByTestId(`history-row-${period}`)
}

async function openHistory(options) {
  const app = await renderWithServer({ account: steward, path: '/history', ...options })
  await findRow('total')
  return app
}

test('it opens on the newest months that have data, on a tablet too', async () => {
  await openHistory({ isTablet: true })

  expect(screen.getByText('Goods value, Jan – Apr 2017')).toBeOnTheScreen()
  expect(screen.getByText('¥201.37')).toBeOnTheScreen()
})

test('a month without records shows dashes, not zeros', async () => {
  await openHistory()

  expect(await findRow('2017-02')).toHaveTextContent('Feb 2017———')
})

test('a total of 1.365 is shown as 1.37', async () => {
  await openHistory()

  fireEvent.press(screen.getByText('New retail'))

  expect(await screen.findByText('¥1.37')).toBeOnTheScreen()
})

test('selecting a point of the line chart shows its exact values', async () => {
  await openHistory()
  fireEvent.press(screen.getByLabelText('Show as lines'))

  selectChartPoint('Goods value by month', 2)

  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/Mar 2017.*¥110.00.*¥80.00.*¥30.00/)
})

test('rows drill down from year to month to day, and back', async () => {
  await openHistory()
  await chooseFilterOption('Granularity', 'year')

  fireEvent.press(await findRow('2017'))
  fireEvent.press(await findRow('2017-04'))
  expect(await screen.findByText('Goods value, 1 – 30 Apr 2017')).toBeOnTheScreen()

  fireEvent.press(screen.getByText('Back to months'))
  expect(await screen.findByText('Goods value, Jan – Dec 2017')).toBeOnTheScreen()
})

test('the macro scope leaves day granularity for its own newest months', async () => {
  await openHistory()
  await chooseFilterOption('Granularity', 'day')

  fireEvent.press(screen.getByText('Macro'))

  expect(await findRow('2012-06')).toHaveTextContent(/5,000/)
})

test('the macro scope says why it has no days', async () => {
  await openHistory()
  fireEvent.press(screen.getByText('Macro'))

  await chooseFilterOption('Granularity', 'day')

  expect(screen.getByText(/Macro figures are monthly/)).toBeOnTheScreen()
})

test('a metric that monthly totals leave blank is a dash with a reason', async () => {
  await openHistory()
  fireEvent.press(screen.getByText('Macro'))

  await chooseFilterOption('Metric', 'orderCount')

  expect(await screen.findByText('This figure was not reported')).toBeOnTheScreen()
  expect(await findRow('2012-06')).toHaveTextContent(/^Jun 2012———/)
})

test('the shared CSV has a byte order mark, exact values and numeric changes', async () => {
  const app = await openHistory({ language: 'zh' })

  fireEvent.press(screen.getByLabelText(/CSV/))

  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1))
  const [header, ...rows] = app.device.sharedFiles[0].text.split('\r\n')
  expect(header).toMatch(/^\uFEFF.*进口货值（元）/)
  expect(rows).toEqual([
    '2017-01,90.00,,90.00,,,',
    '2017-02,,,,,,',
    '2017-03,80.00,30.00,110.00,,,',
    '2017-04,1.37,,1.37,-98.8,,',
    '合计,171.37,30.00,201.37,,,',
  ])
})

test('a table of 366 days renders only its first rows at once', async () => {
  const api = createStandInApi()
  const [samplePoint] = api.state.history.points
  api.state.history.points = Array.from({ length: 366 }, (_, index) => ({
    ...samplePoint,
    period: new Date(Date.UTC(2024, 0, index + 1)).toISOString().slice(0, 10),
  }))

  await renderWithStandIn({ api, path: '/history' })

  expect((await screen.findAllByTestId(/^history-row-/)).length).toBeLessThan(50)
})
