/** Returns the display name of one of `analysis.items`. */
export function getItemLabel(item, dimension, { t, formatter }) {
  if (dimension === 'category') return item.dimensionValue
  if (dimension === 'ageBand') return t(`terms.ageBand.${item.dimensionValue}`)
  return [
    formatter.formatPeriod(item.dimensionValue),
    item.isUnfinished && t('ui.chart.unfinished'),
    item.hasMonthlyTotal && t('analysis.monthlyTotal'),
  ]
    .filter(Boolean)
    .join(' · ')
}

export function getBreakdownTitle({ dimension, metric }, t) {
  return t(`analysis.breakdownTitle.${dimension}`, { metric: t(`terms.metric.${metric}`) })
}

export function buildCsvRows({ dimension, metric, items }, { t, formatter }) {
  const header = [
    t(`analysis.dimension.${dimension}`),
    `${t(`terms.metric.${metric}`)} (${formatter.getMetricUnit(metric)})`,
    t('analysis.csv.share'),
    t('analysis.csv.comparedValue'),
    t('analysis.csv.earlierValue'),
    t('analysis.csv.change'),
    t('analysis.csv.yearOnYear'),
  ]
  const rows = items.map((item) => [
    getItemLabel(item, dimension, { t, formatter }),
    item.value,
    item.sharePercent,
    item.comparedValue,
    item.earlierValue,
    item.changePercent,
    item.yearOnYearPercent,
  ])
  return [header, ...rows]
}

/** The name includes every filter, so that a filtered table is not mistaken for the total. */
export function buildCsvFileName({ periodKey, dimension, metric }, { direction, source }) {
  return `${['analysis', periodKey, dimension, metric, direction, source].filter(Boolean).join('-')}.csv`
}
