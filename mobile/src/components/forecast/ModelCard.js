import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Card, ListRow } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { usePermissions } from '@/hooks/usePermissions'

export function ModelCard({ forecast }) {
  const { t } = useTranslation()
  const { formatPeriodRange } = useFormatter()
  const { canManageZone } = usePermissions()
  const { actuals, result, variablesUsed } = forecast
  const fittedRange = formatPeriodRange(actuals[0].month, actuals.at(-1).month)

  return (
    <Card isFlush title={t('forecast.model.title')}>
      <ListRow
        icon="graph-outline"
        title={t('forecast.model.name')}
        subtitle={result.estimators
          .map((name) => t(`forecast.model.estimator.${name}`))
          .join(' · ')}
      />
      <ListRow
        icon="calendar-range"
        title={t('forecast.model.history')}
        subtitle={`${t(`forecast.source.${result.scope}`)} · ${fittedRange}`}
      />
      <ListRow
        icon="earth"
        title={t('forecast.model.variables')}
        subtitle={t('forecast.model.variableCounts', {
          used: variablesUsed,
          dropped: result.variablesDropped,
        })}
        onPress={canManageZone ? () => router.navigate('/external-series') : undefined}
      />
    </Card>
  )
}
