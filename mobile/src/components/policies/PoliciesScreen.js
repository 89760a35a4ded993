import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns, EmptyState, ScreenFrame, ScrollPane } from '@/components/common'
import { HighlightContext } from '@/components/markdown/Highlighted'
import { useIsTablet } from '@/hooks/useIsTablet'

import { PolicyList } from './PolicyList'
import { PolicyPane } from './PolicyPane'
import { usePolicySearch } from './usePolicySearch'

function PhoneLayout({ search }) {
  function openPolicy(policyId) {
    const highlight = search.query.data.highlightTerms.join(' ')
    router.navigate({ pathname: '/policies/[policyId]', params: { policyId, highlight } })
  }

  return <PolicyList search={search} onSelect={openPolicy} />
}

function NoSelection() {
  const { t } = useTranslation()
  return (
    <ScrollPane>
      <EmptyState
        icon="text-box-outline"
        tone="grey"
        title={t('policies.fullText')}
        message={t('policies.noSelectionMessage')}
      />
    </ScrollPane>
  )
}

function TabletLayout({ search }) {
  const [chosenId, setChosenId] = useState(null)
  const policyIds = search.query.data?.items.map((policy) => policy.id) ?? []
  const selectedId = policyIds.includes(chosenId) ? chosenId : policyIds[0]
  return (
    <Columns
      isFullHeight
      leftFlex={4}
      rightFlex={5}
      left={<PolicyList search={search} selectedId={selectedId} onSelect={setChosenId} />}
      right={selectedId ? <PolicyPane key={selectedId} policyId={selectedId} /> : <NoSelection />}
    />
  )
}

export function PoliciesScreen() {
  const Layout = useIsTablet() ? TabletLayout : PhoneLayout
  const search = usePolicySearch()
  return (
    <ScreenFrame>
      <HighlightContext value={search.query.data?.highlightTerms ?? []}>
        <Layout search={search} />
      </HighlightContext>
    </ScreenFrame>
  )
}
