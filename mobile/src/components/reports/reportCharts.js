import { buildAgeBandSlices } from '@/components/charts/ageBandSlices'
import { buildDirectionSeries } from '@/components/charts/directionSeries'
import { buildForecastChart } from '@/components/forecast/forecastChart'
import { DIRECTIONS } from '@/utils/dimensions'

const CHARTED_CATEGORY_COUNT = 5

function buildTrendChart({ trend }, { t }) {
  const directions = DIRECTIONS.filter((direction) =>
    trend.some((point) => point[`${direction}Value`] !== null),
  )
  const series = [
    ...buildDirectionSeries(t, 'bar', directions),
    { key: 'value', label: t('terms.total'), type: 'tooltip' },
  ]
  return { type: 'series', props: { metric: 'goodsValue', points: trend, series } }
}

function buildCategoryChart({ categories }, { formatter }) {
  const items = categories.top.slice(0, CHARTED_CATEGORY_COUNT).map((item) => ({
    key: item.dimensionValue,
    label: item.dimensionValue,
    value: item.value,
    valueText: formatter.formatPercent(item.sharePercent),
  }))
  return { type: 'rankedBars', props: { items } }
}

function buildAgeBandChart({ ageBands }, locale) {
  return { type: 'donut', props: { slices: buildAgeBandSlices(ageBands, locale) } }
}

function buildOutlookChart({ outlook }, { t }) {
  return { type: 'series', props: { metric: outlook.metric, ...buildForecastChart(outlook, t) } }
}

const CHART_BUILDERS = {
  trend: buildTrendChart,
  categories: buildCategoryChart,
  ageBands: buildAgeBandChart,
  outlook: buildOutlookChart,
}

/**
 * Returns the chart of the marker `name`, which the preview and the PDF both draw.
 * @returns {{type: 'series' | 'rankedBars' | 'donut', props: object}}
 */
export function buildReportChart(name, summary, { t, formatter }) {
  return CHART_BUILDERS[name](summary, { t, formatter })
}
