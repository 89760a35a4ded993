export const PROFILE_QUERY_KEY = ['profile']

/** Returns the prefix of the keys of one user's queries about one zone. */
export function buildZoneQueryKey(userId, zoneId) {
  return ['zone', userId, zoneId]
}

/** Returns `{userId, zoneId, name}`, or null when `queryKey` is not that of a zone query. */
export function parseZoneQueryKey(queryKey) {
  const [kind, userId, zoneId, name] = queryKey
  return kind === 'zone' ? { userId, zoneId, name } : null
}
