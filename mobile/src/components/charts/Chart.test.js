import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { GestureHandlerRootView, State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { selectChartPoint } from '@dev/testing/controls'

import { Chart } from './Chart'
import * as seriesShapes from './geometry/seriesShapes'

jest.mock('@/hooks/useCurrentZone', () => ({ useCurrentZone: () => ({ currency: 'CNY' }) }))

const LABEL = 'Goods value by day'
const RIGHT_EDGE = 280

function createPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    period: new Date(Date.UTC(2024, 0, index + 1)).toISOString().slice(0, 10),
    value: `${1_000_000 + index}.50`,
  }))
}

function createChart(props) {
  const series = [{ type: 'bar', key: 'value', label: 'Import', color: 'blue' }]
  return (
    <Chart label={LABEL} metric="goodsValue" points={createPoints(3)} series={series} {...props} />
  )
}

function renderChart(props) {
  return renderAsync(createChart(props), { wrapper: GestureHandlerRootView })
}

function tapChart(x) {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]))
}

function dragChartTo(x) {
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 0 }, { x }]))
}

afterEach(() => jest.restoreAllMocks())

test('a tap shows the exact value', async () => {
  await renderChart()
  tapChart(RIGHT_EDGE)
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent('3 Jan 2024Import¥1,000,002.50')
})

test('a second tap on the same point closes the tooltip', async () => {
  await renderChart()
  tapChart(RIGHT_EDGE)
  tapChart(RIGHT_EDGE)
  expect(screen.queryByTestId('chart-tooltip')).toBeNull()
})

test('a point without a value shows no data rather than zero', async () => {
  await renderChart({ points: [{ period: '2024-02', value: null }] })
  tapChart(RIGHT_EDGE)
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent('Feb 2024No data—')
})

test('the legend names an unfinished bucket', async () => {
  await renderChart({ points: [{ period: '2024-02', value: '1', isUnfinished: true }] })
  expect(screen.getByText('Unfinished')).toBeOnTheScreen()
})

test('a screen reader steps through the values', async () => {
  await renderChart()
  selectChartPoint(LABEL, 1)
  expect(screen.getByLabelText(LABEL)).toHaveAccessibilityValue({
    text: '2 Jan 2024, Import ¥1,000,001.50',
  })
})

test('the tooltip action receives the selected point', async () => {
  const onPress = jest.fn()
  await renderChart({ action: { label: 'Show days', onPress } })
  tapChart(0)
  fireEvent.press(await screen.findByText('Show days'))
  expect(onPress).toHaveBeenCalledWith({ period: '2024-01-01', value: '1000000.50' })
})

describe('redrawing', () => {
  test('equal data does not redraw the plot', async () => {
    await renderChart()
    const buildShapes = jest.spyOn(seriesShapes, 'buildSeriesShapes')
    await screen.rerenderAsync(createChart())
    expect(buildShapes).not.toHaveBeenCalled()
  })

  test('changed data redraws the plot', async () => {
    await renderChart()
    const buildShapes = jest.spyOn(seriesShapes, 'buildSeriesShapes')
    await screen.rerenderAsync(createChart({ points: createPoints(4) }))
    expect(buildShapes).toHaveBeenCalledTimes(1)
  })

  test('dragging over 366 points updates the tooltip without redrawing the plot', async () => {
    await renderChart({ points: createPoints(366) })
    const buildShapes = jest.spyOn(seriesShapes, 'buildSeriesShapes')
    for (let x = 0; x <= RIGHT_EDGE; x += 20) dragChartTo(x)

    expect(screen.getByText('31 Dec 2024')).toBeOnTheScreen()
    expect(buildShapes).not.toHaveBeenCalled()
  })
})
