import { QueryCache, QueryClient } from '@tanstack/react-query'

import { useSessionStore } from '@/stores/sessionStore'

import { parseZoneQueryKey, PROFILE_QUERY_KEY } from './queryKeys'

function shouldRetry(failureCount, error) {
  const isClientError = error.status >= 400 && error.status < 500
  return failureCount === 0 && !isClientError
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reloadProfileIfForbidden }),
    defaultOptions: {
      // Unused queries are kept for the offline cache, which has its own size limit.
      queries: { gcTime: Infinity, retry: shouldRetry },
      // A write without a connection fails at once instead of being sent later.
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  })

  // A 403 means that the user's role or membership has changed.
  function reloadProfileIfForbidden(error, query) {
    if (error.status === 403 && parseZoneQueryKey(query.queryKey)) {
      queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY })
    }
  }

  return queryClient
}

/** Removes everything when signed out, and otherwise the data of zones that the user is not in. */
export function removeInaccessibleQueries(queryClient) {
  const { profile } = useSessionStore.getState()

  function isInaccessible({ queryKey }) {
    if (!profile) return true
    const key = parseZoneQueryKey(queryKey)
    if (!key) return false
    return key.userId !== profile.id || !profile.zones.some((zone) => zone.id === key.zoneId)
  }

  queryClient.removeQueries({ predicate: isInaccessible })
}
