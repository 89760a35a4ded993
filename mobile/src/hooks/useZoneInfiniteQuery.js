import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { useIsOnline } from './useIsOnline'
import { useZoneQueryKey } from './useZoneQueryKey'

function mergePages({ pages }) {
  // An insertion between two requests shifts the offsets, which repeats an item on the next page.
  const items = pages.flatMap((page) => page.items)
  const itemsById = new Map(items.map((item) => [item.id ?? item, item]))
  return { ...pages[0], items: [...itemsById.values()] }
}

/**
 * As `useZoneQuery`, for a paged list. `data` is the first page with the `items` of all pages. With
 * `isSearch`, the previous results stay while those of new `params` load.
 */
export function useZoneInfiniteQuery(name, request, params = {}, { isSearch = false } = {}) {
  const isOnline = useIsOnline()
  const { zoneId, zoneQueryKey } = useZoneQueryKey()
  return useInfiniteQuery({
    queryKey: [...zoneQueryKey, name, params],
    queryFn: ({ pageParam, signal }) =>
      request({ zoneId, ...params, offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: mergePages,
    subscribed: useIsFocused(),
    // While offline, the previous results would stay under a search that never runs.
    placeholderData: isSearch && isOnline ? keepPreviousData : undefined,
  })
}
