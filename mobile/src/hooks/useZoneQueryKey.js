import { buildZoneQueryKey } from '@/services/queryKeys'

import { useCurrentZone } from './useCurrentZone'
import { useProfile } from './useProfile'

/** Returns the current zone's id and the key prefix of the user's queries about it. */
export function useZoneQueryKey() {
  const userId = useProfile()?.id
  const zoneId = useCurrentZone()?.id
  return { zoneId, zoneQueryKey: buildZoneQueryKey(userId, zoneId) }
}
