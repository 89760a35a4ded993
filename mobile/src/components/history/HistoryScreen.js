import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { getHistory, getHistoryCoverage } from '@/api/history'
import { Button, Columns, QueryState, Screen, ScreenFrame, ScrollPane } from '@/components/common'
import { useZoneQuery } from '@/hooks/useZoneQuery'
import { spacing } from '@/theme'

import { HistoryFilters } from './HistoryFilters'
import { hasValues, HistoryResult, RangeLimitError } from './HistoryResult'
import { HistoryTable } from './HistoryTable'
import { useHistoryFilters } from './useHistoryFilters'

// Below this width, half of the window cannot hold the table's six columns.
const SPLIT_LAYOUT_MIN_WIDTH = 1000

function DrillUpButton({ filters }) {
  const { t } = useTranslation()
  const parentView = filters.parentViews.at(-1)
  if (!parentView) return null
  return (
    <Button
      variant="text"
      icon="arrow-left"
      label={t(`history.drillUp.${parentView.granularity}`)}
      onPress={filters.drillUp}
      style={styles.drillUp}
    />
  )
}

function HistoryExplorer({ coverageQuery }) {
  const isSplit = useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH
  const filters = useHistoryFilters(coverageQuery.data)
  const { scope, granularity, direction, metric, dates } = filters
  const isWithinLimit = filters.bucketCount <= filters.coverage.maxBucketCount
  const params = { scope, granularity, direction, metric, ...dates }
  const query = useZoneQuery('history', getHistory, params, { enabled: isWithinLimit })

  const refetchAll = () => Promise.all([coverageQuery.refetch(), isWithinLimit && query.refetch()])
  const hasTable = query.data && (hasValues(query.data) || query.data.hasBlankValue)
  const tableProps = {
    history: hasTable ? query.data : undefined,
    filters,
    onRefresh: refetchAll,
  }
  const overview = (
    <>
      <HistoryFilters filters={filters} />
      <DrillUpButton filters={filters} />
      {isWithinLimit ? (
        <HistoryResult query={query} filters={filters} isSplit={isSplit} />
      ) : (
        <RangeLimitError filters={filters} />
      )}
    </>
  )

  return (
    <ScreenFrame>
      {isSplit ? (
        <Columns
          isFullHeight
          left={
            <ScrollPane isWide onRefresh={refetchAll}>
              {overview}
            </ScrollPane>
          }
          right={<HistoryTable {...tableProps} />}
        />
      ) : (
        <HistoryTable {...tableProps} header={overview} />
      )}
    </ScreenFrame>
  )
}

export function HistoryScreen() {
  const coverageQuery = useZoneQuery('historyCoverage', getHistoryCoverage)
  if (coverageQuery.data) return <HistoryExplorer coverageQuery={coverageQuery} />
  return (
    <Screen isWide>
      <QueryState query={coverageQuery} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  drillUp: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
})
