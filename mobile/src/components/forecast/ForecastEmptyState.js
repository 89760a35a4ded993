import { useTranslation } from 'react-i18next'

import { Chart } from '@/components/charts'
import { Card, Columns, EmptyState } from '@/components/common'
import { useImportAction } from '@/hooks/useImportAction'

import { buildActualPoints, buildActualSeries } from './forecastChart'
import { RunPanel } from './RunPanel'

function NextSteps({ forecast }) {
  const { t } = useTranslation()
  const importAction = useImportAction('macro')
  const { canRun } = forecast.eligibility
  const stewardMessageKey = canRun ? 'forecast.empty.ready' : 'forecast.empty.needsData'

  return (
    <>
      <EmptyState
        icon="chart-timeline-variant-shimmer"
        title={t('forecast.empty.title')}
        message={t(importAction ? stewardMessageKey : 'forecast.empty.member')}
        action={!canRun && importAction}
      />
      <RunPanel forecast={forecast} />
    </>
  )
}

function HistoryCard({ forecast: { actuals, eligibility, metric } }) {
  const { t } = useTranslation()
  const title = t('forecast.empty.historyTitle')
  return (
    <Card title={title} caption={t(`forecast.source.${eligibility.scope}`)}>
      <Chart
        label={title}
        metric={metric}
        points={buildActualPoints(actuals)}
        series={[buildActualSeries(t)]}
      />
    </Card>
  )
}

export function ForecastEmptyState({ forecast }) {
  const nextSteps = <NextSteps forecast={forecast} />
  if (forecast.eligibility.monthCount === 0) return nextSteps
  return <Columns left={nextSteps} right={<HistoryCard forecast={forecast} />} />
}
