import { useMutation, useQueryClient } from '@tanstack/react-query'

import { PROFILE_QUERY_KEY } from '@/services/queryKeys'

import { useIsOnline } from './useIsOnline'
import { useZoneQueryKey } from './useZoneQueryKey'

/**
 * A write to the current zone. `mutate(variables)` calls `request({zoneId, ...variables})`, and then
 * the zone's queries are refetched: also after an error, since the write may have been applied.
 * `isDisabled` is true while the app is offline or the request is pending.
 */
export function useZoneMutation(request, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const { zoneId, zoneQueryKey } = useZoneQueryKey()
  const mutation = useMutation({
    mutationFn: (variables) => request({ zoneId, ...variables }),
    onSuccess,
    onError,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: zoneQueryKey })
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY })
    },
  })
  return { ...mutation, isDisabled: !isOnline || mutation.isPending }
}
