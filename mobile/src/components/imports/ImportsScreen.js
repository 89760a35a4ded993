import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listImportBatches } from '@/api/imports'
import {
  CardHeader,
  Columns,
  EmptyState,
  QueryList,
  ScreenFrame,
  ScrollPane,
} from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'

import { BatchRow } from './BatchRow'
import { BatchSheet } from './BatchSheet'
import { IMPORT_TYPES } from './importTypes'
import { NewImportCard } from './NewImportCard'

function ImportHistory({ header }) {
  const { t } = useTranslation()
  const query = useZoneInfiniteQuery('importBatches', listImportBatches)
  const [selectedId, setSelectedId] = useState(null)
  const selectedBatch = query.data?.items.find((batch) => batch.id === selectedId)

  return (
    <>
      <QueryList
        query={query}
        renderItem={({ item }) => <BatchRow batch={item} onPress={() => setSelectedId(item.id)} />}
        header={header}
        cardHeader={
          <CardHeader
            title={t('imports.history')}
            caption={t('imports.batchCount', { count: query.data?.totalCount ?? 0 })}
          />
        }
        empty={
          <EmptyState
            icon="database-import-outline"
            title={t('imports.emptyTitle')}
            message={t('imports.emptyMessage')}
          />
        }
      />
      {selectedBatch && <BatchSheet batch={selectedBatch} onClose={() => setSelectedId(null)} />}
    </>
  )
}

/** The route parameter `type` preselects the import type. */
export function ImportsScreen() {
  const isTablet = useIsTablet()
  const params = useLocalSearchParams()
  const [type, setType] = useState(Object.hasOwn(IMPORT_TYPES, params.type) ? params.type : 'trade')
  const newImportCard = <NewImportCard type={type} onTypeChange={setType} />

  return (
    <ScreenFrame>
      {isTablet ? (
        <Columns
          isFullHeight
          left={<ScrollPane>{newImportCard}</ScrollPane>}
          right={<ImportHistory />}
        />
      ) : (
        <ImportHistory header={newImportCard} />
      )}
    </ScreenFrame>
  )
}
