import { useSyncExternalStore } from 'react'

function subscribeToSeconds(listener) {
  const intervalId = setInterval(listener, 1000)
  return () => clearInterval(intervalId)
}

/** Whether `ageMs` have passed since `query` last succeeded. Renders only when that changes. */
export function useIsDataOlderThan({ dataUpdatedAt }, ageMs) {
  return useSyncExternalStore(
    subscribeToSeconds,
    () => dataUpdatedAt > 0 && Date.now() - dataUpdatedAt >= ageMs,
  )
}
