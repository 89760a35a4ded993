import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DirectionValues } from '@/components/charts/DirectionValues'
import { Badge, Card, IconDisc, Row, Stack, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'
import { SOURCE_ICONS } from '@/utils/dimensions'

function SourceRow({ subtotal, metric }) {
  const { t } = useTranslation()
  const { formatMetric, formatCompactNumber, formatTime } = useFormatter()
  const { source, isCounted, newestRecordAt, totals } = subtotal
  const hasRecords = totals[metric].value !== null
  const fallbackStatus = t(hasRecords ? 'live.untimedOnly' : 'live.noSourceRecords')

  return (
    <Row accessible gap={spacing.md} style={styles.row}>
      <IconDisc icon={SOURCE_ICONS[source]} tone={isCounted ? 'blue' : 'grey'} />
      <Stack gap={2} style={styles.content}>
        <Row isSpread>
          <Text variant="bodyStrong">{t(`terms.source.${source}`)}</Text>
          <Text variant="bodyStrong" isTabular>
            {formatMetric(metric, totals[metric].value)}
          </Text>
        </Row>
        {hasRecords && (
          <DirectionValues values={totals[metric]} formatValue={formatCompactNumber} />
        )}
        <Row isSpread isWrapping>
          <Text variant="caption">
            {newestRecordAt
              ? t('live.newestRecord', { time: formatTime(newestRecordAt) })
              : fallbackStatus}
          </Text>
          {!isCounted && <Badge label={t('live.notCounted')} />}
        </Row>
      </Stack>
    </Row>
  )
}

export function SourcesCard({ sources, metric }) {
  const { t } = useTranslation()
  const title = t('live.bySource', { metric: t(`terms.metric.${metric}`) })
  return (
    <Card isFlush title={title} style={styles.card}>
      {sources.map((subtotal) => (
        <SourceRow key={subtotal.source} subtotal={subtotal} metric={metric} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexGrow: 1, padding: spacing.md },
  content: { flex: 1 },
})
