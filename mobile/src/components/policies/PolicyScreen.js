import { router, useLocalSearchParams } from 'expo-router'

import { ScreenFrame } from '@/components/common'
import { HighlightContext } from '@/components/markdown/Highlighted'

import { PolicyPane } from './PolicyPane'

export function PolicyScreen() {
  const { policyId, highlight = '' } = useLocalSearchParams()
  return (
    <ScreenFrame>
      <HighlightContext value={String(highlight).split(' ').filter(Boolean)}>
        <PolicyPane policyId={policyId} onDeleted={() => router.back()} />
      </HighlightContext>
    </ScreenFrame>
  )
}
