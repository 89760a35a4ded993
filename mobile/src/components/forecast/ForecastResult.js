import { useTranslation } from 'react-i18next'

import { Columns, Notice, StatRow } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { usePermissions } from '@/hooks/usePermissions'

import { DriversCard } from './DriversCard'
import { ForecastChartCard } from './ForecastChartCard'
import { HoldoutCard } from './HoldoutCard'
import { ModelCard } from './ModelCard'
import { PredictionTable } from './PredictionTable'
import { RunPanel } from './RunPanel'

export function ForecastResult({ forecast }) {
  const { t } = useTranslation()
  const { formatNumber, formatPercent } = useFormatter()
  const { canManageZone } = usePermissions()
  const { metric, result } = forecast
  const stats = [
    { label: t('forecast.stats.mape'), value: formatPercent(forecast.mape) },
    {
      label: t('forecast.stats.seasonalNaiveMape'),
      value: formatPercent(result.seasonalNaiveMape),
    },
    { label: t('forecast.stats.variablesUsed'), value: formatNumber(forecast.variablesUsed) },
  ]

  return (
    <>
      {forecast.hasHistoryChanged && (
        <Notice tone="amber" title={t('forecast.historyChanged.title')}>
          {t(canManageZone ? 'forecast.historyChanged.steward' : 'forecast.historyChanged.member')}
        </Notice>
      )}
      {result.scope === 'macro' && <Notice>{t('forecast.nationalNotice')}</Notice>}
      <Columns
        isStackedInPortrait
        leftFlex={1.25}
        left={
          <>
            <ForecastChartCard forecast={forecast} />
            <StatRow items={stats} />
            <DriversCard drivers={result.drivers} />
            <RunPanel forecast={forecast} />
          </>
        }
        right={
          <>
            <PredictionTable forecast={forecast} />
            <HoldoutCard metric={metric} points={result.holdoutPoints} />
            <ModelCard forecast={forecast} />
          </>
        }
      />
    </>
  )
}
