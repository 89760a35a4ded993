import { useSessionStore } from '@/stores/sessionStore'

/** @returns {import('@/api/schema').components['schemas']['Profile'] | null} */
export function useProfile() {
  return useSessionStore((state) => state.profile)
}
