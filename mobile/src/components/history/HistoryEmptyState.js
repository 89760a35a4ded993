import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useImportAction } from '@/hooks/useImportAction'

import { formatBucketRange, getDefaultRange } from './ranges'

/** Returns why `history` has no values, as a key under `history.empty`, and a filter change if one helps. */
function diagnoseEmptyHistory({ history, filters }) {
  if (history.hasBlankValue) {
    return { cause: 'blankMetric', onPress: () => filters.setMetric('goodsValue') }
  }
  if (history.omitsMonthlyTotals) {
    return { cause: 'monthlyOnly', onPress: () => filters.setGranularity('month') }
  }
  if (!filters.coverage.dataRange) {
    return { cause: filters.granularity === 'day' ? 'noTradeRecords' : filters.scope }
  }
  if (filters.direction !== 'both') {
    return { cause: 'direction', onPress: () => filters.setDirection('both') }
  }
  return { cause: 'range', onPress: () => filters.setRange(getDefaultRange(filters.granularity)) }
}

export function HistoryEmptyState({ history, filters }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const importAction = useImportAction(filters.scope === 'macro' ? 'macro' : undefined)
  const { cause, onPress } = diagnoseEmptyHistory({ history, filters })
  const { dataRange } = filters.coverage
  const range = dataRange && formatBucketRange(dataRange, filters.granularity, formatter)

  return (
    <EmptyState
      icon="chart-bar"
      title={t(`history.empty.${cause}.title`)}
      message={t(`history.empty.${cause}.message`, { range })}
      action={onPress ? { label: t(`history.empty.${cause}.action`), onPress } : importAction}
    />
  )
}
