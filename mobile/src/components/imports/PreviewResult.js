import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Card, Columns, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { METRICS } from '@/utils/dimensions'

import { PreviewNotices } from './PreviewNotices'
import { PreviewRowsCard } from './PreviewRowsCard'
import { RowCountTiles } from './RowCountTiles'

function TotalsCard({ totals }) {
  const { t } = useTranslation()
  const { formatExactMetric } = useFormatter()
  return (
    <Card title={t('imports.totals')}>
      {METRICS.map((metric) => (
        <Row key={metric} accessible isSpread>
          <Text variant="small">{t(`terms.metric.${metric}`)}</Text>
          <Text variant="smallStrong" isTabular>
            {formatExactMetric(metric, totals[metric])}
          </Text>
        </Row>
      ))}
    </Card>
  )
}

export function PreviewResult({ preview, fileCard }) {
  const openRejectedRows = () => router.navigate(`/imports/${preview.id}`)
  return (
    <Columns
      isStackedInPortrait
      rightFlex={2}
      left={
        <>
          {fileCard}
          <RowCountTiles batch={preview} onOpenRejectedRows={openRejectedRows} />
          {preview.totals && <TotalsCard totals={preview.totals} />}
          <PreviewNotices preview={preview} />
        </>
      }
      right={<PreviewRowsCard preview={preview} onOpenRejectedRows={openRejectedRows} />}
    />
  )
}
