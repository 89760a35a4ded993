import { useIsDataOlderThan } from './useIsDataOlderThan'
import { useZoneQuery } from './useZoneQuery'

const POLL_INTERVAL_MS = 60_000
const POLL_TIMEOUT_MS = 8_000
const STALE_THRESHOLD_MS = 180_000

/**
 * A zone query that polls while its screen is focused and the app is in the foreground. A failed
 * poll keeps the previous data. `isStale` counts from the last successful poll.
 */
export function usePollingQuery(name, request, params) {
  const query = useZoneQuery(
    name,
    (requestParams, config) => request(requestParams, { ...config, timeout: POLL_TIMEOUT_MS }),
    params,
    { refetchInterval: POLL_INTERVAL_MS, retry: false },
  )
  const isStale = useIsDataOlderThan(query, STALE_THRESHOLD_MS)
  return { query, isStale }
}
