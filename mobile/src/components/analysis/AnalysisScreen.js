import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getAnalysis } from '@/api/analysis'
import { EmptyState, Notice, QueryState, Screen } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useImportAction } from '@/hooks/useImportAction'
import { useZoneQuery } from '@/hooks/useZoneQuery'

import { AnalysisFilters } from './AnalysisFilters'
import { AnalysisResult } from './AnalysisResult'

const INITIAL_FILTERS = {
  dimension: 'category',
  periodType: 'month',
  metric: 'goodsValue',
  direction: 'both',
  compareWholePeriod: false,
}

function AnalysisEmptyState({ periodKey }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const importAction = useImportAction()
  return (
    <EmptyState
      icon="chart-donut"
      title={t('analysis.empty.title', { period: formatPeriod(periodKey) })}
      message={t('analysis.empty.message')}
      action={importAction}
    />
  )
}

export function AnalysisScreen() {
  const { t } = useTranslation()
  const [filters, setFilters] = useState(INITIAL_FILTERS)
  const query = useZoneQuery('analysis', getAnalysis, filters)
  const updateFilters = (changes) => setFilters({ ...filters, ...changes })

  return (
    <Screen isWide onRefresh={query.refetch}>
      <AnalysisFilters filters={filters} analysis={query.data} onChange={updateFilters} />
      {query.data?.excludesMonthlyTotals && <Notice>{t('analysis.excludesMonthlyTotals')}</Notice>}
      <QueryState
        query={query}
        skeleton="list"
        isEmpty={({ total }) => total === null}
        empty={<AnalysisEmptyState periodKey={query.data?.periodKey} />}
      >
        {(analysis) => (
          <AnalysisResult
            key={analysis.dimension}
            analysis={analysis}
            filters={filters}
            onFiltersChange={updateFilters}
          />
        )}
      </QueryState>
    </Screen>
  )
}
