import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { CardHeader, CardList, IconButton, TableHeader } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useShareCsv } from '@/hooks/useShareCsv'
import { DIRECTIONS } from '@/utils/dimensions'

import { HistoryRow } from './HistoryRow'
import { buildHistoryCsv, buildTotalRow } from './tableRows'

// The number of characters that fit in a column whose `flex` is 1, on a small phone with large text.
const CHARACTERS_PER_FLEX = 6

/** A figure cannot wrap, so the value columns widen with `totalText`, the longest one. */
function buildColumns({ granularity, direction, hasDirectionColumns, totalText, t }) {
  const flex = Math.max(totalText.length / CHARACTERS_PER_FLEX, 1)
  const directionColumns = DIRECTIONS.map((key) => ({
    key,
    title: t(`terms.direction.${key}`),
    flex,
  }))
  const valueTitle = t(direction === 'both' ? 'terms.total' : `terms.direction.${direction}`)
  const periodOnPeriodColumn = { key: 'periodOnPeriod', title: t('history.periodOnPeriodShort') }
  return [
    { key: 'period', title: t(`terms.periodColumn.${granularity}`), flex: 1.1 },
    ...(hasDirectionColumns ? directionColumns : []),
    { key: 'value', title: valueTitle, isStrong: true, flex },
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
    const columnFormat = formatter.createColumnFormat(
      metric,
      points.map((point) => point.value),
    )
    const totalText = columnFormat.formatValue(history?.total)
    const layout = {
      ...columnFormat,
      formatPeriod: formatter.formatRowPeriod,
      columns: buildColumns({ granularity, direction, hasDirectionColumns, totalText, t }),
      hasDirectionLine:
        !isTablet && Boolean(history?.importTotal && history.exportTotal) && direction === 'both',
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
