import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { getForecast } from '@/api/forecast'
import { useToast } from '@/components/common'
import { useZoneQuery } from '@/hooks/useZoneQuery'

const RUN_POLL_INTERVAL_MS = 3000

export function isRunActive(run) {
  return run?.state === 'queued' || run?.state === 'running'
}

/** Queries the forecast of `metric`, polls while a run is active, and announces its completion. */
export function useForecast(metric) {
  const { t } = useTranslation()
  const showToast = useToast()
  const activeRunId = useRef(null)
  const query = useZoneQuery(
    'forecast',
    getForecast,
    { metric },
    {
      refetchInterval: ({ state }) => isRunActive(state.data?.latestRun) && RUN_POLL_INTERVAL_MS,
    },
  )
  const run = query.data?.latestRun

  useEffect(() => {
    if (isRunActive(run)) {
      activeRunId.current = run.id
    } else if (run?.state === 'done' && run.id === activeRunId.current) {
      activeRunId.current = null
      showToast(t('forecast.run.finished'))
    }
  }, [run, showToast, t])

  return query
}
