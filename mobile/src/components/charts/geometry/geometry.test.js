import { createFormatter } from '@/utils/formatter'

import { LIGHT_PALETTE } from '../palettes'
import { buildDonutShapes } from './donutShapes'
import { computeChartLayout, findPointIndex } from './layout'
import { getPlotValues, UNFINISHED_OPACITY } from './series'
import { buildSeriesShapes } from './seriesShapes'

const LINE = { type: 'line', key: 'value', label: 'Value', color: 'blue' }
const BAR = { ...LINE, type: 'bar' }

function createPoints(values) {
  return values.map((value, index) => ({ label: String(index), value }))
}

function createPeriodPoints(periodType, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const [monthIndex, day, keyLength] =
      periodType === 'day' ? [2, index + 1, 10] : [index + 2, 1, 7]
    return { period: new Date(Date.UTC(2020, monthIndex, day)).toISOString().slice(0, keyLength) }
  })
}

function createChart({ language = 'en', ...overrides }) {
  const formatter = createFormatter({ language, currency: 'CNY' })
  const props = { series: [LINE], width: 300, height: 200, formatter, ...overrides }
  return { ...props, layout: computeChartLayout(props), palette: LIGHT_PALETTE }
}

function getTickLabels(props) {
  return createChart(props).layout.yTicks.map(({ text }) => text)
}

describe('y axis', () => {
  test('has round ticks that cover the largest value', () => {
    expect(getTickLabels({ points: createPoints(['176041880']) })).toEqual([
      '0',
      '50M',
      '100M',
      '150M',
      '200M',
    ])
  })

  test('covers the sum of stacked bars', () => {
    const points = [{ label: 'a', value: '120', other: '70' }]
    expect(getTickLabels({ points, series: [BAR, { ...BAR, key: 'other' }] }).at(-1)).toBe('200')
  })

  test('has no fractional order counts', () => {
    expect(getTickLabels({ points: createPoints(['2']), metric: 'orderCount' })).toEqual([
      '0',
      '1',
      '2',
    ])
  })

  test('extends below zero for negative values', () => {
    expect(getTickLabels({ points: createPoints(['-18', '17']) })).toEqual([
      '-20',
      '-10',
      '0',
      '10',
      '20',
    ])
  })
})

describe('x axis', () => {
  test.each([
    ['day', 31, 'en'],
    ['day', 366, 'zh'],
    ['month', 12, 'zh'],
    ['month', 120, 'en'],
  ])(
    'keeps the labels of %s × %i in %s apart and inside the chart',
    (periodType, pointCount, language) => {
      const { layout } = createChart({
        points: createPeriodPoints(periodType, pointCount),
        language,
      })
      const edges = [
        0,
        ...layout.xLabels.flatMap(({ x, width }) => [x - width / 2, x + width / 2]),
        layout.width,
      ]

      expect(layout.xLabels.length).toBeGreaterThan(1)
      expect(edges).toEqual([...edges].sort((left, right) => left - right))
    },
  )

  test('labels a long monthly series by year', () => {
    const { layout } = createChart({ points: createPeriodPoints('month', 48) })
    expect(layout.xLabels.map(({ text }) => text)).toEqual(['2021', '2022', '2023', '2024'])
  })

  test('maps a touch outside the plot to the nearest point', () => {
    const { layout } = createChart({ points: createPoints(['1', '2', '3']) })
    expect([-50, 999].map((x) => findPointIndex(layout, x))).toEqual([0, 2])
  })
})

describe('series', () => {
  test('breaks a line at a missing value', () => {
    const [path] = buildSeriesShapes(
      createChart({ points: createPoints(['1', '2', null, '3', '4']) }),
    )
    expect(path.d.match(/M/g)).toHaveLength(2)
  })

  test('draws a dot for a value between two gaps', () => {
    const shapes = buildSeriesShapes(
      createChart({ points: createPoints(['0', '1', null, '3', null]) }),
    )
    expect(shapes.filter(({ tag }) => tag === 'circle')).toHaveLength(1)
  })

  test('draws an unfinished bar lighter', () => {
    const points = [
      { label: 'a', value: '5' },
      { label: 'b', value: '2', isUnfinished: true },
    ]
    const shapes = buildSeriesShapes(createChart({ points, series: [BAR] }))
    expect(shapes.map(({ fillOpacity }) => fillOpacity)).toEqual([1, UNFINISHED_OPACITY])
  })

  test('ends a line before an unfinished point', () => {
    const points = [...createPoints(['5', '6']), { label: 'c', value: '1', isUnfinished: true }]
    const [path] = buildSeriesShapes(createChart({ points, series: [LINE] }))
    expect(path.d.match(/[ML]/g)).toEqual(['M', 'L'])
  })

  test('starts a joined series at the last value of the other', () => {
    const points = [{ actual: '1' }, { actual: '2' }, { predicted: '3' }]
    expect(getPlotValues(points, { key: 'predicted', joinsKey: 'actual' })).toEqual([null, 2, 3])
  })

  test.each([[[]], [[null, null]], [['0', '0']], [['7']]])(
    'has finite coordinates for the values %j',
    (values) => {
      const chart = createChart({
        points: createPoints(values),
        series: [BAR, { ...LINE, type: 'area' }],
        hasZeroBaseline: false,
      })
      expect(JSON.stringify([chart.layout, buildSeriesShapes(chart)])).not.toMatch(/NaN|null/)
    },
  )

  test('omits donut slices without a positive value', () => {
    const slices = [
      { value: '3', color: 'blue' },
      { value: '0', color: 'red' },
      { value: null, color: 'grey' },
    ]
    expect(buildDonutShapes(slices).map(({ fill }) => fill)).toEqual(['blue'])
  })
})
