import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FilterBar, FilterPill, SegmentedControl } from '@/components/common'
import { useCurrentZone } from '@/hooks/useCurrentZone'
import { useFormatter } from '@/hooks/useFormatter'
import { getPeriodType } from '@/utils/dateFormat'
import {
  buildDirectionOptions,
  buildTermOptions,
  METRICS,
  PERIOD_TYPES,
  SOURCES,
} from '@/utils/dimensions'

const DIMENSIONS = ['time', 'category', 'ageBand']
const COUNTED_SOURCES = 'counted'

/** Until the user chooses a period, `analysis` supplies the one that the server selected. */
export function AnalysisFilters({ filters, analysis, onChange }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const periodKey = filters.periodKey ?? analysis?.periodKey
  // The last options stay available while a request is pending or has failed.
  const [periodKeys, setPeriodKeys] = useState([])
  if (analysis && analysis.periodKeys !== periodKeys) setPeriodKeys(analysis.periodKeys)
  const periodOptions = periodKeys
    .filter((value) => getPeriodType(value) === filters.periodType)
    .map((value) => ({ value, label: formatPeriod(value) }))
  const countsAllSources = useCurrentZone().countedSources.length === SOURCES.length

  // The server's default period depends on the source, so the displayed period is kept explicitly.
  function handleSourceChange(source) {
    onChange({ periodKey, source: source === COUNTED_SOURCES ? undefined : source })
  }

  return (
    <>
      <SegmentedControl
        options={DIMENSIONS.map((value) => ({ value, label: t(`analysis.dimension.${value}`) }))}
        value={filters.dimension}
        onChange={(dimension) => onChange({ dimension })}
      />
      <FilterBar>
        <FilterPill
          label={t('terms.filter.period')}
          options={periodOptions}
          value={periodKey}
          onChange={(value) => onChange({ periodKey: value })}
        >
          <SegmentedControl
            options={buildTermOptions(t, 'periodType', PERIOD_TYPES)}
            value={filters.periodType}
            onChange={(periodType) => onChange({ periodType, periodKey: undefined })}
          />
        </FilterPill>
        <FilterPill
          label={t('terms.filter.metric')}
          options={buildTermOptions(t, 'metric', METRICS)}
          value={filters.metric}
          onChange={(metric) => onChange({ metric })}
        />
        <FilterPill
          label={t('terms.filter.direction')}
          options={buildDirectionOptions(t)}
          value={filters.direction}
          onChange={(direction) => onChange({ direction })}
        />
        <FilterPill
          label={t('terms.filter.source')}
          options={[
            {
              value: COUNTED_SOURCES,
              label: t(countsAllSources ? 'analysis.allSources' : 'analysis.countedSources'),
            },
            ...buildTermOptions(t, 'source', SOURCES),
          ]}
          value={filters.source ?? COUNTED_SOURCES}
          onChange={handleSourceChange}
        />
      </FilterBar>
    </>
  )
}
