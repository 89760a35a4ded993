import { isMissing, MISSING_VALUE_TEXT } from '@/utils/numberFormat'

import { getPointTitle } from './geometry/series'

/** Returns the title and the exact values of `point`, one row for each series that has a value. */
export function buildTooltipContent({ point, series, metric, formatter, t }) {
  const formatValue = (value) => formatter.formatExactMetric(metric, value)
  const rows = series
    .filter(({ key }) => !isMissing(point[key]))
    .map(({ key, upperKey, label, color }) => ({
      label,
      color,
      text: (upperKey ? [point[key], point[upperKey]] : [point[key]]).map(formatValue).join(' – '),
    }))
  const title = getPointTitle(point, formatter)

  return {
    title: point.isUnfinished ? `${title} · ${t('ui.chart.unfinished')}` : title,
    rows: rows.length > 0 ? rows : [{ label: t('ui.chart.noData'), text: MISSING_VALUE_TEXT }],
  }
}

export function formatAccessibilityValue({ title, rows }) {
  return [title, ...rows.map(({ label, text }) => `${label} ${text}`)].join(', ')
}
