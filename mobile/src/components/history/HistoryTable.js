import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { CardHeader, CardList, IconButton, TableHeader } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useShareCsv } from '@/hooks/useShareCsv'
import { DIRECTIONS } from '@/utils/dimensions'

import { HistoryRow } from './HistoryRow'
import { buildHistoryCsv, buildTotalRow } from './tableRows'

function buildColumns({ granularity, direction, hasDirectionColumns, t }) {
  const directionColumns = DIRECTIONS.map((key) => ({ key, title: t(`terms.direction.${key}`) }))
  const valueTitle = t(direction === 'both' ? 'terms.total' : `terms.direction.${direction}`)
  const periodOnPeriodColumn = { key: 'periodOnPeriod', title: t('history.periodOnPeriodShort') }
  return [
    { key: 'period', title: t(`terms.periodType.${granularity}`), flex: 1.2 },
    ...(hasDirectionColumns ? directionColumns : []),
    { key: 'value', title: valueTitle, isStrong: true, flex: 1.1 },
    ...(granularity === 'year' ? [] : [periodOnPeriodColumn]),
    { key: 'yearOnYear', title: t('terms.yearOnYearShort') },
  ]
}

/** Memoizes the rows and their layout, so that scrolling renders only the rows that appear. */
function useTableContent(history, { granularity, direction, metric }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isTablet = useIsTablet()

  return useMemo(() => {
    const points = history?.points ?? []
    const hasDirectionColumns = direction === 'both' && isTablet
    const layout = {
      ...formatter.createColumnFormat(
        metric,
        points.map((point) => point.value),
      ),
      formatPeriod: granularity === 'day' ? formatter.formatShortPeriod : formatter.formatPeriod,
      columns: buildColumns({ granularity, direction, hasDirectionColumns, t }),
      hasDirectionLine: direction === 'both' && !isTablet,
    }
    return { layout, rows: history ? [...points, buildTotalRow(history)].reverse() : [] }
  }, [history, granularity, direction, metric, isTablet, formatter, t])
}

/** The total and the buckets, newest first. Without `history`, it shows only `header`. */
export function HistoryTable({ history, filters, header, onRefresh }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const shareCsv = useShareCsv()
  const { rows, layout } = useTableContent(history, filters)
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [filters.granularity])

  function shareTable() {
    const csv = buildHistoryCsv({ history, filters, t, formatter })
    return shareCsv(csv.fileName, csv.rows)
  }

  return (
    <CardList
      ref={listRef}
      isWide
      data={rows}
      keyExtractor={(row) => row.period ?? 'total'}
      renderItem={({ item }) => (
        <HistoryRow row={item} layout={layout} onDrillDown={filters.drillDown} />
      )}
      header={header}
      cardHeader={
        <>
          <CardHeader
            title={t(`history.tableTitle.${filters.granularity}`, { unit: layout.unitLabel })}
            action={
              <IconButton
                icon="share-variant-outline"
                label={t('ui.shareCsv')}
                onPress={shareTable}
              />
            }
          />
          <TableHeader columns={layout.columns} />
        </>
      }
      windowSize={7}
      onRefresh={onRefresh}
    />
  )
}
