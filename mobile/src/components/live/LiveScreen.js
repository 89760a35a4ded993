import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getLiveSummary } from '@/api/live'
import { Columns, Notice, QueryState, Screen, TileGrid } from '@/components/common'
import { useIsDayOver } from '@/hooks/useIsDayOver'
import { usePollingQuery } from '@/hooks/usePollingQuery'

import { HourlyChartCard } from './HourlyChartCard'
import { LiveEmptyState } from './LiveEmptyState'
import { LiveHeading } from './LiveHeading'
import { LiveTile } from './LiveTile'
import { SourcesCard } from './SourcesCard'

function DayFigures({ summary, isToday, isStale }) {
  const [metric, setMetric] = useState('goodsValue')
  return (
    <>
      <TileGrid>
        {summary.tiles.map((tile) => (
          <LiveTile
            key={tile.metric}
            tile={tile}
            isStale={isStale}
            isSelected={tile.metric === metric}
            onPress={() => setMetric(tile.metric)}
          />
        ))}
      </TileGrid>
      <Columns
        isStackedInPortrait
        leftFlex={3}
        rightFlex={2}
        left={<HourlyChartCard summary={summary} metric={metric} isToday={isToday} />}
        right={<SourcesCard sources={summary.sources} metric={metric} />}
      />
    </>
  )
}

export function LiveScreen() {
  const { t } = useTranslation()
  const [pastDate, setPastDate] = useState()
  const { query, isStale } = usePollingQuery('live', getLiveSummary, { date: pastDate })
  const isToday = !useIsDayOver(query)

  return (
    <Screen isWide onRefresh={query.refetch}>
      {pastDate && (
        <Notice
          icon="calendar-clock"
          action={{ label: t('live.backToToday'), onPress: () => setPastDate(undefined) }}
        >
          {t('live.pastDateNotice')}
        </Notice>
      )}
      <QueryState query={query} skeleton="tiles" isPolling>
        {(summary) => (
          <>
            <LiveHeading summary={summary} isToday={isToday} isStale={isStale} />
            {summary.hasRecords ? (
              <DayFigures summary={summary} isToday={isToday} isStale={isStale} />
            ) : (
              <LiveEmptyState summary={summary} isToday={isToday} onSelectDate={setPastDate} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
