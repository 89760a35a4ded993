/** Returns the total in the shape of a point, with a null `period`. */
export function buildTotalRow({ total, importTotal, exportTotal, totalComparisons }) {
  return {
    period: null,
    value: total,
    importValue: importTotal,
    exportValue: exportTotal,
    periodOnPeriodPercent: totalComparisons.periodOnPeriod?.changePercent ?? null,
    yearOnYearPercent: totalComparisons.yearOnYear?.changePercent ?? null,
  }
}

export function formatRowMarks({ isUnfinished, hasMonthlyTotal, value }, t) {
  return [
    isUnfinished && value !== null && t('ui.chart.unfinished'),
    hasMonthlyTotal && t('history.monthlyTotal'),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** Returns the file name and the rows of the table as CSV: oldest first, with exact values. */
export function buildHistoryCsv({ history, filters, t, formatter }) {
  const { scope, metric, granularity, direction } = filters
  const valueColumns = [
    { direction: 'import', key: 'importValue' },
    { direction: 'export', key: 'exportValue' },
    { direction: 'both', key: 'value' },
  ].filter((column) => direction === 'both' || direction === column.direction)
  const header = [
    t(`terms.periodColumn.${granularity}`),
    ...valueColumns.map((column) =>
      t('history.csv.value', {
        metric: t(`terms.metric.${metric}`),
        direction: t(`terms.direction.${column.direction}`),
        unit: formatter.getMetricUnit(metric),
      }),
    ),
    t('history.csv.periodOnPeriod'),
    t('history.csv.yearOnYear'),
    t('history.csv.note'),
  ]
  const rows = [...history.points, buildTotalRow(history)].map((row) => [
    row.period ?? t('terms.total'),
    ...valueColumns.map(({ key }) => row[key]),
    row.periodOnPeriodPercent,
    row.yearOnYearPercent,
    formatRowMarks(row, t),
  ])
  const { startDate, endDate } = history.range
  return {
    fileName: `history-${scope}-${metric}-${startDate}-${endDate}.csv`,
    rows: [header, ...rows],
  }
}
