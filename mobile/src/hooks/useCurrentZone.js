import { selectCurrentZone, useSessionStore } from '@/stores/sessionStore'

/** @returns {import('@/api/schema').components['schemas']['UserZone'] | undefined} */
export function useCurrentZone() {
  return useSessionStore(selectCurrentZone)
}
