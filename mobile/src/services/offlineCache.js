import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import Constants from 'expo-constants'

import { parseZoneQueryKey } from './queryKeys'

/** The cache is one AsyncStorage row. Android cannot read a row over 2 MB, and stores 6 MB in all. */
const MAX_CACHE_BYTES = 1_800_000

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000

/** Orders the newest query of each kind first, so that one screen cannot evict all the others. */
function sortByPriority(queries) {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  const newestByKind = new Map()
  for (const query of newestFirst) {
    const { zoneId, name } = parseZoneQueryKey(query.queryKey)
    const kind = `${zoneId}/${name}`
    if (!newestByKind.has(kind)) newestByKind.set(kind, query)
  }
  return new Set([...newestByKind.values(), ...newestFirst])
}

/** Returns the dehydrated queries of highest priority whose JSON fits in `maxBytes`. */
export function selectQueriesWithinLimit(queries, maxBytes) {
  const encoder = new TextEncoder()
  const selectedQueries = []
  let remainingBytes = maxBytes
  for (const query of sortByPriority(queries)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length
    if (byteCount > remainingBytes) continue
    selectedQueries.push(query)
    remainingBytes -= byteCount
  }
  return selectedQueries
}

/** A query whose last refetch failed is stored with its previous data and without the error. */
function removeError(query) {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }
}

function serializeCache({ clientState, ...metadata }) {
  const queries = selectQueriesWithinLimit(clientState.queries.map(removeError), MAX_CACHE_BYTES)
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } })
}

/** Returns the options of `persistQueryClientRestore` and `persistQueryClientSubscribe`. */
export function createPersistOptions(queryClient) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'tallyport.cache',
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version ?? '',
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && parseZoneQueryKey(queryKey) !== null,
    },
  }
}
