import { useTranslation } from 'react-i18next'

import { FilterBar, FilterPill, SegmentedControl } from '@/components/common'
import { buildDirectionOptions, buildTermOptions, METRICS, SCOPES } from '@/utils/dimensions'

import { RangePill } from './RangePill'
import { GRANULARITIES } from './ranges'

export function HistoryFilters({ filters }) {
  const { t } = useTranslation()
  const granularityOptions = buildTermOptions(t, 'periodType', Object.keys(GRANULARITIES)).map(
    (option) =>
      filters.supportedGranularities.includes(option.value)
        ? option
        : { ...option, disabledReason: t('errors.scope_is_monthly') },
  )

  return (
    <>
      <SegmentedControl
        options={buildTermOptions(t, 'scope', SCOPES)}
        value={filters.scope}
        onChange={filters.setScope}
      />
      <FilterBar>
        <RangePill filters={filters} />
        <FilterPill
          label={t('history.granularity')}
          options={granularityOptions}
          value={filters.granularity}
          onChange={filters.setGranularity}
        />
        <FilterPill
          label={t('terms.filter.direction')}
          options={buildDirectionOptions(t)}
          value={filters.direction}
          onChange={filters.setDirection}
        />
        <FilterPill
          label={t('terms.filter.metric')}
          options={buildTermOptions(t, 'metric', METRICS)}
          value={filters.metric}
          onChange={filters.setMetric}
        />
      </FilterBar>
    </>
  )
}
