import { area, line } from 'd3-shape'

import { createYScale } from './layout'
import { getPlotValues, stackBars, UNFINISHED_OPACITY } from './series'

const BAR_WIDTH_RATIO = 0.68
const MAX_BAR_WIDTH = 48
const BAR_RADIUS = 4
const AREA_OPACITY = 0.1
const DOT_RADIUS_EM = 0.27
const STROKE_WIDTH_EM = 0.18
const MIN_STROKE_WIDTH = 1.25
const BACK_TO_FRONT_TYPES = ['band', 'dashed', 'area', 'line']

function buildBarPath({ left, width, top, bottom, radius }) {
  const right = left + width
  return (
    `M${left},${bottom}V${top + radius}Q${left},${top} ${left + radius},${top}` +
    `H${right - radius}Q${right},${top} ${right},${top + radius}V${bottom}Z`
  )
}

function buildBarShapes({ layout, points, series }) {
  const yScale = createYScale(layout)
  const width = Math.min(layout.step * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)
  return stackBars(points, series).flatMap((segments, pointIndex) =>
    segments.map((segment) => {
      const top = yScale(Math.max(segment.start, segment.end))
      const bottom = yScale(Math.min(segment.start, segment.end))
      const radius = segment === segments.at(-1) ? Math.min(BAR_RADIUS, width / 3, bottom - top) : 0
      const left = layout.xPositions[pointIndex] - width / 2
      return {
        tag: 'path',
        d: buildBarPath({ left, width, top, bottom, radius }),
        fill: segment.color,
        fillOpacity: points[pointIndex].isUnfinished ? UNFINISHED_OPACITY : 1,
      }
    }),
  )
}

function buildLinePath(layout, values) {
  return line()
    .defined((value) => value !== null)
    .x((_, index) => layout.xPositions[index])
    .y(createYScale(layout))(values)
}

function buildAreaPath(layout, lowerValues, upperValues) {
  const yScale = createYScale(layout)
  return area()
    .defined((value) => value !== null)
    .x((_, index) => layout.xPositions[index])
    .y0((_, index) => yScale(lowerValues[index]))
    .y1(yScale)(upperValues)
}

function buildBandShape({ layout, points }, { key, upperKey, joinsKey, color }) {
  const lowerValues = getPlotValues(points, { key, joinsKey })
  const upperValues = getPlotValues(points, { key: upperKey, joinsKey })
  return { tag: 'path', d: buildAreaPath(layout, lowerValues, upperValues), fill: color }
}

/** A line stops before an unfinished point, whose partial value would look like a fall. */
function getFinishedValues(points, series) {
  return getPlotValues(points, series).map((value, index) =>
    points[index].isUnfinished ? null : value,
  )
}

/** Marks unfinished points, and points between two gaps, which a path would not show. */
function buildDotShapes({ layout, points, palette }, series) {
  const { color } = series
  const yScale = createYScale(layout)
  const lineValues = getFinishedValues(points, series)
  return getPlotValues(points, series).flatMap((value, index) => {
    const { isUnfinished } = points[index]
    const isIsolated = (lineValues[index - 1] ?? lineValues[index + 1] ?? null) === null
    if (value === null || !(isIsolated || isUnfinished)) return []
    return {
      tag: 'circle',
      cx: layout.xPositions[index],
      cy: yScale(value),
      r: layout.fontSize * DOT_RADIUS_EM,
      fill: isUnfinished ? palette.background : color,
      stroke: color,
      strokeWidth: 1.5,
    }
  })
}

/** A line thickens with the font size, and thins when its points are close together. */
function getStrokeWidth({ fontSize, step }) {
  return Math.max(Math.min(fontSize * STROKE_WIDTH_EM, step / 2), MIN_STROKE_WIDTH)
}

function createStrokeShape(layout, values, attributes) {
  return {
    tag: 'path',
    d: buildLinePath(layout, values),
    fill: 'none',
    strokeWidth: getStrokeWidth(layout),
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
    ...attributes,
  }
}

function buildDashedShape({ layout, points }, dashedSeries) {
  const attributes = { stroke: dashedSeries.color, strokeWidth: 1.5, strokeDasharray: '3 4' }
  return createStrokeShape(layout, getPlotValues(points, dashedSeries), attributes)
}

function buildLineShapes(chart, lineSeries) {
  const values = getFinishedValues(chart.points, lineSeries)
  return [
    createStrokeShape(chart.layout, values, { stroke: lineSeries.color }),
    ...buildDotShapes(chart, lineSeries),
  ]
}

function buildAreaShapes(chart, areaSeries) {
  const values = getFinishedValues(chart.points, areaSeries)
  const baseline = values.map(() => chart.layout.domain[0])
  const d = buildAreaPath(chart.layout, baseline, values)
  return [
    { tag: 'path', d, fill: areaSeries.color, fillOpacity: AREA_OPACITY },
    ...buildLineShapes(chart, areaSeries),
  ]
}

const SHAPE_BUILDERS = {
  band: buildBandShape,
  dashed: buildDashedShape,
  area: buildAreaShapes,
  line: buildLineShapes,
}

/** @returns {import('./axisShapes').Shape[]} The marks of `chart.series`, back to front. */
export function buildSeriesShapes(chart) {
  const pathShapes = BACK_TO_FRONT_TYPES.flatMap((type) =>
    chart.series.filter((series) => series.type === type).reverse(),
  )
    .flatMap((series) => SHAPE_BUILDERS[series.type](chart, series))
    // d3 returns a null path for a series without values.
    .filter((shape) => shape.d !== null)
  return [...buildBarShapes(chart), ...pathShapes]
}
