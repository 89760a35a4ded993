import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  Button,
  CardHeader,
  EmptyState,
  Notice,
  QueryList,
  SearchField,
  StatRow,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { buildListItems } from './listItems'
import { ProviderRow, SeriesRow } from './SeriesListRows'

const MAX_SEARCH_LENGTH = 200

function LastRunSummary({ lastRun }) {
  const { t } = useTranslation()
  const { formatNumber, formatShortDate } = useFormatter()
  if (!lastRun) return <Notice>{t('externalSeries.noRun')}</Notice>
  return (
    <StatRow
      items={[
        { label: t('externalSeries.lastRun'), value: formatShortDate(lastRun.finishedAt) },
        { label: t('externalSeries.usedCount'), value: formatNumber(lastRun.variablesUsed) },
        { label: t('externalSeries.droppedCount'), value: formatNumber(lastRun.variablesDropped) },
      ]}
    />
  )
}

export function SeriesList({ query, searchText, onSearchTextChange, selectedId, onSelect }) {
  const { t } = useTranslation()
  const [expansionByGroup, setExpansionByGroup] = useState({})
  const isSearching = searchText.trim() !== ''
  const items = buildListItems(
    query.data?.items ?? [],
    (groupKey) => expansionByGroup[groupKey] ?? isSearching,
  )

  function handleSearchTextChange(text) {
    setExpansionByGroup({})
    onSearchTextChange(text)
  }

  function renderItem({ item: { key, group, series } }) {
    if (series)
      return (
        <SeriesRow
          series={series}
          isSelected={series.id === selectedId}
          onPress={() => onSelect(series.id)}
        />
      )
    const toggleGroup = () => setExpansionByGroup({ ...expansionByGroup, [key]: !group.isExpanded })
    return <ProviderRow group={group} onPress={toggleGroup} />
  }

  return (
    <QueryList
      query={query}
      data={items}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      header={
        <>
          <SearchField
            value={searchText}
            onChangeText={handleSearchTextChange}
            placeholder={t('externalSeries.search')}
            maxLength={MAX_SEARCH_LENGTH}
          />
          {query.data && !isSearching && <LastRunSummary lastRun={query.data.lastRun} />}
        </>
      }
      cardHeader={
        <CardHeader
          title={t('externalSeries.seriesCount', { count: query.data?.totalCount ?? 0 })}
          action={
            <Button
              variant="text"
              icon="plus"
              label={t('externalSeries.addSeries')}
              onPress={() => router.navigate('/imports?type=externalSeries')}
            />
          }
        />
      }
      empty={
        <EmptyState
          icon="magnify"
          title={t('externalSeries.noMatchTitle')}
          message={t('externalSeries.noMatchMessage')}
        />
      }
    />
  )
}
