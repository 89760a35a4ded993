import { scaleLinear } from 'd3-scale'

import { estimateTextWidth } from '@/utils/textWidth'

import { selectAxisLabels } from './axisLabels'
import { getDrawnSeries, getPlotValues, stackBars } from './series'

export const AXIS_FONT_SIZE = 11
export const TICK_LABEL_GAP = 6

const TICK_SPACING_EM = 3.6
const MAX_TICK_COUNT = 5

function listPlotValues(points, series) {
  const stackTops = stackBars(points, series)
    .flat()
    .map(({ end }) => end)
  const values = getDrawnSeries(series).flatMap(({ key, upperKey }) => [
    ...getPlotValues(points, { key }),
    ...getPlotValues(points, { key: upperKey }),
  ])
  return [...stackTops, ...values].filter((value) => value !== null)
}

function getValueExtent(values, hasZeroBaseline) {
  const includesZero = hasZeroBaseline || new Set(values).size < 2
  const bounds = includesZero ? [0, ...values] : values
  const [minimum, maximum] = [Math.min(...bounds), Math.max(...bounds)]
  return minimum === maximum ? [0, 1] : [minimum, maximum]
}

/** Computes the plot area, ticks and x positions. The result is plain data, comparable by value. */
export function computeChartLayout({
  points,
  series,
  metric,
  width,
  height,
  formatter,
  fontSize = AXIS_FONT_SIZE,
  hasZeroBaseline = true,
  hasUnit = true,
}) {
  const unit = hasUnit && metric && formatter.getMetricUnit(metric)
  const top = fontSize * (unit ? 2.2 : 0.8)
  const bottom = height - fontSize * 1.9
  const tickCount = Math.min(
    Math.max((bottom - top) / (fontSize * TICK_SPACING_EM), 2),
    MAX_TICK_COUNT,
  )
  const extent = getValueExtent(listPlotValues(points, series), hasZeroBaseline)
  const yScale = scaleLinear(extent, [bottom, top]).nice(tickCount)
  const yTicks = yScale
    .ticks(tickCount)
    .filter((value) => metric !== 'orderCount' || Number.isInteger(value))
    .map((value) => ({ y: yScale(value), text: formatter.formatScaledNumber(value) }))

  const left =
    Math.max(...yTicks.map(({ text }) => estimateTextWidth(text, fontSize))) + TICK_LABEL_GAP
  const step = (width - left) / Math.max(points.length, 1)
  const xPositions = points.map((_, index) => left + step * (index + 0.5))

  return {
    width,
    height,
    fontSize,
    plot: { left, top, bottom },
    domain: yScale.domain(),
    unit,
    step,
    xPositions,
    xLabels: selectAxisLabels({ points, xPositions, width, fontSize, formatter }),
    yTicks,
  }
}

export function createYScale({ domain, plot }) {
  return scaleLinear(domain, [plot.bottom, plot.top])
}

export function findPointIndex({ plot, step, xPositions }, x) {
  return Math.min(Math.max(Math.floor((x - plot.left) / step), 0), xPositions.length - 1)
}
