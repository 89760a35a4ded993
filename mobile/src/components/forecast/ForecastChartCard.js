import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chart } from '@/components/charts'
import { Card, HeadlineFigure, SegmentedControl, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'

import { buildForecastChart } from './forecastChart'

const RECENT_MONTH_COUNT = 24
const CHART_HEIGHTS = { phone: 190, tablet: 260 }

function RunSummary({ result }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { estimators, finishedAt, scope } = result
  const modelKey = estimators.length > 1 ? 'ensemble' : `estimator.${estimators[0]}`

  return (
    <Text variant="caption" align="center">
      {t('forecast.model.summary', {
        source: t(`forecast.source.${scope}`),
        model: t(`forecast.model.${modelKey}`),
        date: formatDate(finishedAt),
      })}
    </Text>
  )
}

export function ForecastChartCard({ forecast }) {
  const { t } = useTranslation()
  const { formatPeriodRange } = useFormatter()
  const isTablet = useIsTablet()
  const [range, setRange] = useState('full')
  const { metric, points, result } = forecast
  const actuals = range === 'full' ? forecast.actuals : forecast.actuals.slice(-RECENT_MONTH_COUNT)
  const rangeOptions = [
    { value: 'full', label: t('forecast.chart.fullHistory') },
    { value: 'recent', label: t('forecast.chart.recentHistory', { total: RECENT_MONTH_COUNT }) },
  ]

  return (
    <Card>
      <HeadlineFigure
        label={t('forecast.headline', {
          range: formatPeriodRange(points[0].month, points.at(-1).month),
        })}
        metric={metric}
        value={result.predictedTotal}
        changePercent={result.changePercent}
        changeCaption={t('terms.yearOnYear')}
      />
      <Chart
        label={t('forecast.chart.label')}
        metric={metric}
        height={isTablet ? CHART_HEIGHTS.tablet : CHART_HEIGHTS.phone}
        hasZeroBaseline={range === 'full'}
        {...buildForecastChart({ actuals, points }, t)}
      />
      <SegmentedControl options={rangeOptions} value={range} onChange={setRange} />
      <RunSummary result={result} />
    </Card>
  )
}
