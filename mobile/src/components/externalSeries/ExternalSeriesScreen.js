import { router } from 'expo-router'
import { useState } from 'react'

import { listExternalSeries } from '@/api/externalSeries'
import { Columns, ScreenFrame } from '@/components/common'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'

import { SeriesDetailPane } from './SeriesDetailPane'
import { SeriesList } from './SeriesList'

export function ExternalSeriesScreen() {
  const isTablet = useIsTablet()
  const [searchText, setSearchText] = useState('')
  const [chosenId, setChosenId] = useState(null)
  const search = useDebouncedValue(searchText.trim())
  const query = useZoneInfiniteQuery(
    'externalSeries',
    listExternalSeries,
    { search },
    { isSearch: true },
  )
  const listProps = { query, searchText, onSearchTextChange: setSearchText }

  if (!isTablet) {
    return (
      <ScreenFrame>
        <SeriesList {...listProps} onSelect={(id) => router.navigate(`/external-series/${id}`)} />
      </ScreenFrame>
    )
  }

  const selectedId = chosenId ?? query.data?.items[0]?.id
  return (
    <ScreenFrame>
      <Columns
        isFullHeight
        left={<SeriesList {...listProps} selectedId={selectedId} onSelect={setChosenId} />}
        right={selectedId && <SeriesDetailPane key={selectedId} seriesId={selectedId} />}
      />
    </ScreenFrame>
  )
}
