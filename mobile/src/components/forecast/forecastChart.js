import { seriesColors } from '@/theme'

export function buildActualPoints(actuals) {
  return actuals.map(({ month, value }) => ({ period: month, actual: value }))
}

export function buildPredictedPoints(points) {
  return points.map((point) => ({ ...point, period: point.month }))
}

export function buildActualSeries(t) {
  return { key: 'actual', label: t('forecast.actual'), color: seriesColors.total, type: 'line' }
}

export function buildPredictedSeries(t) {
  return {
    key: 'predicted',
    label: t('forecast.predicted'),
    color: seriesColors.forecast,
    type: 'line',
  }
}

/** Returns the `Chart` props for the actual months followed by the predicted ones and their band. */
export function buildForecastChart({ actuals, points }, t) {
  const bandSeries = {
    key: 'lower',
    upperKey: 'upper',
    label: t('forecast.band'),
    color: seriesColors.band,
    type: 'band',
  }
  return {
    points: [...buildActualPoints(actuals), ...buildPredictedPoints(points)],
    series: [
      buildActualSeries(t),
      { ...buildPredictedSeries(t), joinsKey: 'actual' },
      { ...bandSeries, joinsKey: 'actual' },
    ],
    dividerIndex: actuals.length - 1,
  }
}
