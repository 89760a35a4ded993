import { QueryState, ScrollPane } from '@/components/common'
import { usePermissions } from '@/hooks/usePermissions'

import { DocumentFrame } from './DocumentFrame'
import { PolicyActions } from './PolicyActions'
import { PolicyDocument } from './PolicyDocument'
import { usePolicyQuery } from './usePolicyQuery'

export function PolicyPane({ policyId, onDeleted }) {
  const { canManageZone } = usePermissions()
  const query = usePolicyQuery(policyId)
  const queryState = <QueryState query={query} skeleton="text" />
  if (!query.data) return <ScrollPane>{queryState}</ScrollPane>

  return (
    <DocumentFrame>
      <PolicyDocument
        policy={query.data}
        notice={queryState}
        actions={canManageZone && <PolicyActions policy={query.data} onDeleted={onDeleted} />}
        onRefresh={query.refetch}
      />
    </DocumentFrame>
  )
}
