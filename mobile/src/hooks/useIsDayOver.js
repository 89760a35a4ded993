import { parseISO } from 'date-fns/parseISO'

import { useIsDataOlderThan } from './useIsDataOlderThan'

/**
 * Whether the zone's midnight has passed since the day summary of `query`. It counts from the
 * server's time, so the device's clock and time zone may be wrong.
 */
export function useIsDayOver(query) {
  const { data } = query
  const remainingMs = data ? parseISO(data.dayEndsAt) - parseISO(data.generatedAt) : Infinity
  return useIsDataOlderThan(query, remainingMs)
}
