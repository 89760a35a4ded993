import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Chart } from '@/components/charts'
import { Card, EmptyState } from '@/components/common'
import { usePermissions } from '@/hooks/usePermissions'

import { buildActualPoints, buildActualSeries } from './forecastChart'
import { RunPanel } from './RunPanel'

export function ForecastEmptyState({ forecast }) {
  const { t } = useTranslation()
  const { canManageZone } = usePermissions()
  const { actuals, eligibility, metric } = forecast
  const stewardMessageKey = eligibility.canRun ? 'forecast.empty.ready' : 'forecast.empty.needsData'
  const importAction = {
    label: t('forecast.empty.openImport'),
    onPress: () => router.push('/imports'),
  }

  return (
    <>
      <EmptyState
        icon="chart-timeline-variant-shimmer"
        title={t('forecast.empty.title')}
        message={t(canManageZone ? stewardMessageKey : 'forecast.empty.member')}
        secondaryAction={canManageZone && !eligibility.canRun ? importAction : undefined}
      />
      <RunPanel forecast={forecast} />
      {eligibility.monthCount > 0 && (
        <Card
          title={t('forecast.empty.historyTitle')}
          caption={t(`forecast.source.${eligibility.scope}`)}
        >
          <Chart
            label={t('forecast.empty.historyTitle')}
            metric={metric}
            points={buildActualPoints(actuals)}
            series={[buildActualSeries(t)]}
          />
        </Card>
      )}
    </>
  )
}
