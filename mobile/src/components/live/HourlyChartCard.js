import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Chart } from '@/components/charts'
import { buildDirectionSeries } from '@/components/charts/directionSeries'
import { Card, Divider, Notice, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'
import { seriesColors } from '@/theme'

import { formatHour } from './hourFormat'

const CHART_HEIGHTS = { phone: 170, tablet: 300 }

function buildSeries(t) {
  return [
    {
      key: 'previousDayValue',
      label: t('live.previousDayTotal'),
      color: seriesColors.comparison,
      type: 'dashed',
    },
    { key: 'value', label: t('terms.total'), color: seriesColors.total, type: 'area' },
    ...buildDirectionSeries(t, 'line'),
  ]
}

export function HourlyChartCard({ summary, metric }) {
  const { t } = useTranslation()
  const { formatExactMetric } = useFormatter()
  const height = CHART_HEIGHTS[useIsTablet() ? 'tablet' : 'phone']
  const title = t('live.byHour', { metric: t(`terms.metric.${metric}`) })
  const { value, untimedValue } = summary.tiles.find((tile) => tile.metric === metric)
  const points = summary.hours[metric].map((point) => ({
    ...point,
    label: formatHour(point.hour),
    title: t('live.hourRange', { hour: formatHour(point.hour) }),
    isUnfinished: point.hour === summary.currentHour && point.value !== null,
  }))

  return (
    <Card title={title} style={styles.card}>
      <Chart
        label={title}
        metric={metric}
        points={points}
        series={buildSeries(t)}
        height={height}
      />
      {untimedValue !== null && (
        <Notice tone="grey">
          {t('live.untimedNotice', { value: formatExactMetric(metric, untimedValue) })}
        </Notice>
      )}
      <Divider />
      <Row accessible isSpread>
        <Text variant="caption">{t('live.exactTotal')}</Text>
        <Text variant="bodyStrong" isTabular selectable>
          {formatExactMetric(metric, value)}
        </Text>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
})
