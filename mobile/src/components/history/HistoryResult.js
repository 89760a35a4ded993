import { useTranslation } from 'react-i18next'

import { Notice, QueryState } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { ComparisonsCard } from './ComparisonsCard'
import { HistoryChartCard } from './HistoryChartCard'
import { HistoryEmptyState } from './HistoryEmptyState'
import { GRANULARITIES } from './ranges'

export function hasValues(history) {
  return history.points.some((point) => (point.importValue ?? point.exportValue) !== null)
}

export function RangeLimitError({ filters }) {
  const { t } = useTranslation()
  const { granularity, bucketCount, coverage } = filters
  const { coarser } = GRANULARITIES[granularity]
  const action = coarser && {
    label: t(`history.showBy.${coarser}`),
    onPress: () => filters.setGranularity(coarser),
  }
  return (
    <Notice tone="red" title={t('history.rangeError.title')} action={action}>
      {t(`history.rangeError.${granularity}`, { bucketCount, limit: coverage.maxBucketCount })}
    </Notice>
  )
}

/** Whether the data starts after the range does, or stops before an ended bucket does. */
function isPartlyCovered({ range, points }, dataRange) {
  if (!dataRange) return false
  const stopsEarly = dataRange.endDate < range.endDate && !points.at(-1).isUnfinished
  return dataRange.startDate > range.startDate || stopsEarly
}

function DataNotices({ history, dataRange }) {
  const { t } = useTranslation()
  const { formatDateRange } = useFormatter()
  return (
    <>
      {history.hasBlankValue && <Notice tone="amber">{t('history.notice.blankValue')}</Notice>}
      {history.omitsMonthlyTotals && <Notice>{t('history.notice.omittedMonthlyTotals')}</Notice>}
      {isPartlyCovered(history, dataRange) && (
        <Notice>
          {t('history.notice.partialCoverage', {
            range: formatDateRange(dataRange.startDate, dataRange.endDate),
          })}
        </Notice>
      )}
    </>
  )
}

export function HistoryResult({ query, filters, isSplit }) {
  return (
    <QueryState
      query={query}
      isEmpty={(history) => !hasValues(history)}
      empty={<HistoryEmptyState history={query.data} filters={filters} />}
    >
      {(history) => (
        <>
          <HistoryChartCard history={history} filters={filters} />
          <DataNotices history={history} dataRange={filters.coverage.dataRange} />
          <ComparisonsCard history={history} filters={filters} isInitiallyExpanded={isSplit} />
        </>
      )}
    </QueryState>
  )
}
