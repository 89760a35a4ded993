import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { useZoneQueryKey } from './useZoneQueryKey'

/**
 * Queries `request({zoneId, ...params}, axiosConfig)` for the current zone. The result is cached
 * for offline use under `name` and `params`, and is refetched when the screen regains focus.
 */
export function useZoneQuery(name, request, params = {}, queryOptions = {}) {
  const { zoneId, zoneQueryKey } = useZoneQueryKey()
  return useQuery({
    queryKey: [...zoneQueryKey, name, params],
    queryFn: ({ signal }) => request({ zoneId, ...params }, { signal }),
    subscribed: useIsFocused(),
    ...queryOptions,
  })
}
