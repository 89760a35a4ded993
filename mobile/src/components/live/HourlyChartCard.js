import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Chart } from '@/components/charts'
import { buildDirectionSeries } from '@/components/charts/directionSeries'
import { Card, Divider, Notice, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { useIsTablet } from '@/hooks/useIsTablet'
import { seriesColors } from '@/theme'

import { formatHour } from './hourFormat'

const CHART_HEIGHTS = { shortWindow: 132, phone: 170, tablet: 300 }

function buildSeries(isToday, t) {
  return [
    ...buildDirectionSeries(t, 'line'),
    { key: 'value', label: t('terms.total'), color: seriesColors.total, type: 'area' },
    {
      key: 'previousDayValue',
      label: t(isToday ? 'live.yesterdayTotal' : 'live.previousDayTotal'),
      color: seriesColors.comparison,
      type: 'dashed',
    },
  ]
}

export function HourlyChartCard({ summary, metric, isToday }) {
  const { t } = useTranslation()
  const { formatExactMetric, getMetricUnit } = useFormatter()
  const deviceType = useIsTablet() ? 'tablet' : 'phone'
  const height = CHART_HEIGHTS[useIsShortWindow() ? 'shortWindow' : deviceType]
  const title = t('live.byHour', { metric: t(`terms.metric.${metric}`) })
  const { value, untimedValue } = summary.tiles.find((tile) => tile.metric === metric)
  const points = summary.hours[metric].map((point) => ({
    ...point,
    label: formatHour(point.hour),
    title: t('live.hourRange', { hour: formatHour(point.hour) }),
    isUnfinished: point.hour === summary.currentHour && point.value !== null,
  }))

  return (
    <Card title={title} caption={getMetricUnit(metric)} style={styles.card}>
      <Chart
        label={title}
        metric={metric}
        points={points}
        series={buildSeries(isToday, t)}
        hasUnit={false}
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
