import { useCurrentZone } from './useCurrentZone'

/** Returns what the user's role in the current zone permits. The server enforces the same rules. */
export function usePermissions() {
  const role = useCurrentZone()?.role
  return {
    canManageZone: role === 'steward',
    canCreateReports: ['steward', 'operator', 'enterprise'].includes(role),
  }
}
