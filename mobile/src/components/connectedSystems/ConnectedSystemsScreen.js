import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listIngestKeys } from '@/api/ingestKeys'
import { Button, Card, Columns, EmptyState, QueryState, Screen, Text } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useServices } from '@/hooks/useServices'
import { useZoneQuery } from '@/hooks/useZoneQuery'

import { CopyableValue } from './CopyableValue'
import { CreateKeySheet } from './CreateKeySheet'
import { IngestKeyRow } from './IngestKeyRow'

function InstructionsCard() {
  const { t } = useTranslation()
  const { apiBaseUrl } = useServices()
  return (
    <Card title={t('connectedSystems.instructionsTitle')}>
      <Text variant="small">{t('connectedSystems.instructions')}</Text>
      <CopyableValue
        label={t('connectedSystems.address')}
        copyLabel={t('connectedSystems.copyAddress')}
        value={`${apiBaseUrl}/ingest/trade-records`}
      />
      <Text variant="caption">{t('connectedSystems.batchHint')}</Text>
    </Card>
  )
}

function IngestKeyList({ query }) {
  const { t } = useTranslation()
  return (
    <QueryState
      query={query}
      skeleton="list"
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon="connection"
          title={t('connectedSystems.emptyTitle')}
          message={t('connectedSystems.emptyMessage')}
        />
      }
    >
      {({ items }) => (
        <Card isFlush title={t('connectedSystems.activeKeys')} caption={String(items.length)}>
          {items.map((ingestKey) => (
            <IngestKeyRow key={ingestKey.id} ingestKey={ingestKey} />
          ))}
        </Card>
      )}
    </QueryState>
  )
}

export function ConnectedSystemsScreen() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const query = useZoneQuery('ingestKeys', listIngestKeys)
  const [isCreating, setIsCreating] = useState(false)

  return (
    <Screen
      isWide
      onRefresh={query.refetch}
      footer={
        <Button
          icon="plus"
          label={t('connectedSystems.connect')}
          disabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <Columns left={<IngestKeyList query={query} />} right={<InstructionsCard />} />
      {isCreating && <CreateKeySheet onClose={() => setIsCreating(false)} />}
    </Screen>
  )
}
