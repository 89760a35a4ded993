import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryState, Screen, SegmentedControl } from '@/components/common'
import { buildTermOptions } from '@/utils/dimensions'

import { ForecastEmptyState } from './ForecastEmptyState'
import { ForecastResult } from './ForecastResult'
import { useForecast } from './useForecast'

const FORECAST_METRICS = ['goodsValue', 'orderCount']

export function ForecastScreen() {
  const { t } = useTranslation()
  const [metric, setMetric] = useState(FORECAST_METRICS[0])
  const query = useForecast(metric)

  return (
    <Screen isWide onRefresh={query.refetch}>
      <SegmentedControl
        options={buildTermOptions(t, 'metric', FORECAST_METRICS)}
        value={metric}
        onChange={setMetric}
      />
      <QueryState query={query}>
        {(forecast) =>
          forecast.result ? (
            <ForecastResult forecast={forecast} />
          ) : (
            <ForecastEmptyState forecast={forecast} />
          )
        }
      </QueryState>
    </Screen>
  )
}
