import { useTranslation } from 'react-i18next'

import { createForecastRun } from '@/api/forecast'
import { Button } from '@/components/common'
import { usePermissions } from '@/hooks/usePermissions'
import { useZoneMutation } from '@/hooks/useZoneMutation'

import { HistoryRequirementCard } from './HistoryRequirementCard'
import { RunStepsCard } from './RunStepsCard'
import { isRunActive } from './useForecast'

function RunButton({ forecast }) {
  const { t } = useTranslation()
  const mutation = useZoneMutation(createForecastRun)
  const { eligibility, latestRun, metric } = forecast
  const isActive = isRunActive(latestRun)

  return (
    <Button
      icon="play"
      label={t(isActive ? `forecast.run.activity.${latestRun.state}` : 'forecast.run.start')}
      loading={isActive || mutation.isPending}
      disabled={!eligibility.canRun || mutation.isDisabled}
      onPress={() => mutation.mutate({ metric })}
    />
  )
}

export function RunPanel({ forecast }) {
  const { canManageZone } = usePermissions()
  const { eligibility, latestRun, metric, result } = forecast
  // An active run of the other metric is shown too, because it blocks a new one.
  const hasSteps = isRunActive(latestRun) || latestRun?.metric === metric

  return (
    <>
      {!eligibility.canRun && <HistoryRequirementCard eligibility={eligibility} />}
      {canManageZone && <RunButton forecast={forecast} />}
      {hasSteps && <RunStepsCard run={latestRun} hasPreviousResult={result !== null} />}
    </>
  )
}
