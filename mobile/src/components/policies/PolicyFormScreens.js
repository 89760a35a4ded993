import { useLocalSearchParams } from 'expo-router'

import { QueryState, Screen } from '@/components/common'

import { EMPTY_POLICY } from './policyFields'
import { PolicyForm } from './PolicyForm'
import { usePolicyQuery } from './usePolicyQuery'

export function NewPolicyScreen() {
  return <PolicyForm storedPolicy={EMPTY_POLICY} />
}

export function EditPolicyScreen() {
  const { policyId } = useLocalSearchParams()
  const query = usePolicyQuery(policyId)
  if (query.data) return <PolicyForm key={policyId} storedPolicy={query.data} />
  return (
    <Screen>
      <QueryState query={query} skeleton="text" />
    </Screen>
  )
}
