import { getPolicy } from '@/api/policies'
import { useZoneQuery } from '@/hooks/useZoneQuery'

export function usePolicyQuery(policyId) {
  return useZoneQuery('policy', getPolicy, { policyId })
}
