import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  Button,
  CardHeader,
  CardList,
  EmptyState,
  QueryState,
  SearchField,
  Text,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { buildListItems } from './listItems'
import { ProviderRow, SeriesRow } from './SeriesListRows'

const MAX_SEARCH_LENGTH = 200

function LastRunSummary({ lastRun }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  if (!lastRun) return <Text variant="caption">{t('externalSeries.noRun')}</Text>
  return (
    <Text variant="caption">
      {t('externalSeries.lastRun', {
        ...lastRun,
        metric: t(`terms.metric.${lastRun.metric}`),
        date: formatDate(lastRun.finishedAt),
      })}
    </Text>
  )
}

export function SeriesList({ query, searchText, onSearchTextChange, selectedId, onSelect }) {
  const { t } = useTranslation()
  const [expansionByGroup, setExpansionByGroup] = useState({})
  const items = buildListItems(
    query.data?.items ?? [],
    (groupKey) => expansionByGroup[groupKey] ?? searchText.trim() !== '',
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
    <CardList
      query={query}
      data={items}
      renderItem={renderItem}
      onRefresh={query.refetch}
      keyboardDismissMode="on-drag"
      header={
        <>
          <SearchField
            value={searchText}
            onChangeText={handleSearchTextChange}
            placeholder={t('externalSeries.search')}
            maxLength={MAX_SEARCH_LENGTH}
          />
          {query.data && <LastRunSummary lastRun={query.data.lastRun} />}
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
              onPress={() => router.push('/imports?type=externalSeries')}
            />
          }
        />
      }
      empty={
        <QueryState query={query} skeleton="list">
          {() => (
            <EmptyState
              icon="magnify"
              title={t('externalSeries.noMatchTitle')}
              message={t('externalSeries.noMatchMessage')}
            />
          )}
        </QueryState>
      }
    />
  )
}
