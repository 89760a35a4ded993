import { focusManager, onlineManager } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import { AppState } from 'react-native'

import { configureClients } from '@/api/client'
import { useSessionStore } from '@/stores/sessionStore'

import { restoreLanguage } from './language'
import { createPersistOptions } from './offlineCache'
import { removeInaccessibleQueries } from './queryClient'
import { persistTokenChanges, restoreSession } from './session'

function subscribeToAppFocus(setIsFocused) {
  const subscription = AppState.addEventListener('change', (state) =>
    setIsFocused(state === 'active'),
  )
  return () => subscription.remove()
}

/**
 * Connects the platform services and restores the stored language, session and cache.
 * Resolves to a function that removes the subscriptions.
 */
export async function startApp(
  { apiBaseUrl, httpAdapter, networkState, tokenStorage },
  queryClient,
) {
  configureClients({
    baseUrl: apiBaseUrl,
    adapter: httpAdapter,
    onNetworkError: networkState.checkReachability,
  })
  onlineManager.setEventListener(networkState.subscribeToReachability)
  focusManager.setEventListener(subscribeToAppFocus)

  const persistOptions = createPersistOptions(queryClient)
  // Stored data that cannot be read must not prevent the start.
  await Promise.allSettled([
    restoreLanguage(),
    restoreSession(tokenStorage),
    persistQueryClientRestore(persistOptions),
  ])

  const unsubscribeFunctions = [
    persistTokenChanges(tokenStorage),
    persistQueryClientSubscribe(persistOptions),
    useSessionStore.subscribe(() => removeInaccessibleQueries(queryClient)),
  ]
  removeInaccessibleQueries(queryClient)
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}
