import { isMissing } from '@/utils/numberFormat'

/**
 * One position on the x axis, with one property for each series key. A null value is a gap.
 * @typedef {object} ChartPoint
 * @property {string} [period] Period key, from which the axis label and tooltip title derive.
 * @property {string} [label] Axis label of a point without `period`.
 * @property {string} [title] Tooltip title, if it differs from the default.
 * @property {boolean} [isUnfinished] Whether the bucket is still running.
 *
 * @typedef {object} ChartSeries
 * @property {'bar' | 'line' | 'area' | 'dashed' | 'band' | 'tooltip'} type Bars are stacked, and a
 *   `tooltip` series is not drawn.
 * @property {string} key Property of each point that holds the value, or a band's lower bound.
 * @property {string} [upperKey] Property that holds a band's upper bound.
 * @property {string} [joinsKey] Key of the series from whose last value this one is drawn.
 * @property {string} label
 * @property {string} [color]
 */

export const UNFINISHED_OPACITY = 0.35

/** Returns the values to draw as floats, which are precise enough for coordinates. */
export function getPlotValues(points, { key, joinsKey }) {
  const joinIndex = points.findLastIndex((point) => !isMissing(point[joinsKey]))
  return points.map((point, index) => {
    const value = index === joinIndex ? (point[key] ?? point[joinsKey]) : point[key]
    return isMissing(value) ? null : Number(value)
  })
}

export function getDrawnSeries(series) {
  return series.filter(({ type }) => type !== 'tooltip')
}

/** Returns, for each point, the `{start, end, color}` segments of its stacked bar. */
export function stackBars(points, series) {
  const barSeries = series.filter(({ type }) => type === 'bar')
  return points.map((point) => {
    const segments = []
    for (const { key, color } of barSeries) {
      const start = segments.at(-1)?.end ?? 0
      const value = Number(point[key] ?? 0)
      if (value !== 0) segments.push({ start, end: start + value, color })
    }
    return segments
  })
}

export function getPointTitle(point, formatter) {
  return point.title ?? point.label ?? formatter.formatPeriod(point.period)
}

export function getLegendItems(points, series, unfinishedLabel) {
  const items = getDrawnSeries(series)
  if (!points.some((point) => point.isUnfinished)) return items
  const mainSeries = items.find(({ type }) => type !== 'dashed')
  return [...items, { ...mainSeries, label: unfinishedLabel, isUnfinished: true }]
}
