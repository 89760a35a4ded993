import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getRejectedRowsCsv, listRejectedRows } from '@/api/imports'
import {
  Button,
  CardHeader,
  EmptyState,
  Notice,
  QueryList,
  Row,
  ScreenFrame,
  Stack,
  Text,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneInfiniteQuery } from '@/hooks/useZoneInfiniteQuery'
import { colors, spacing } from '@/theme'

import { InvalidCell } from './InvalidCell'
import { describeCause, getColumnTitle, getInvalidColumn } from './rowText'
import { useShareServerCsv } from './useShareServerCsv'

function RowError({ error, cells }) {
  const { t } = useTranslation()
  const column = getInvalidColumn(error)
  return (
    <Stack gap={2}>
      {column && (
        <Row>
          <Text variant="smallStrong">{getColumnTitle(column, t)}</Text>
          <InvalidCell text={cells[column]} />
        </Row>
      )}
      <Text variant="small" color={colors.danger}>
        {describeCause(error, t)}
      </Text>
    </Stack>
  )
}

function RejectedRow({ row }) {
  const { t } = useTranslation()
  return (
    <Stack accessible gap={spacing.xs} style={styles.row}>
      <Text variant="bodyStrong">{t('imports.line', { line: row.line })}</Text>
      {row.errors.map((error, index) => (
        <RowError key={index} error={error} cells={row.cells} />
      ))}
      <Text variant="caption" numberOfLines={3}>
        {Object.values(row.cells).filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  )
}

export function RejectedRowsScreen() {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { batchId } = useLocalSearchParams()
  const query = useZoneInfiniteQuery('rejectedRows', listRejectedRows, { batchId })
  const shareRows = useShareServerCsv(getRejectedRowsCsv)
  const hasRows = query.data?.items.length > 0
  const shareButton = (
    <Button
      icon="share-variant-outline"
      label={t('ui.shareCsv')}
      loading={shareRows.isPending}
      disabled={shareRows.isDisabled}
      onPress={() => shareRows.mutate({ batchId })}
    />
  )

  return (
    <ScreenFrame footer={hasRows && shareButton}>
      <QueryList
        query={query}
        renderItem={({ item }) => <RejectedRow row={item} />}
        header={hasRows && <Notice>{t('imports.correctionHint')}</Notice>}
        cardHeader={
          <CardHeader
            title={t('imports.rejectedRows')}
            caption={formatNumber(query.data?.totalCount)}
          />
        }
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="green"
            title={t('imports.noRejectedRows')}
          />
        }
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
})
