import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Chart } from '@/components/charts'
import { buildDirectionSeries } from '@/components/charts/directionSeries'
import { Card, HeadlineFigure, IconButton, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'
import { seriesColors, spacing } from '@/theme'

import { listComparisons } from './comparisons'
import { formatBucketRange } from './ranges'

const CHART_HEIGHTS = { phone: 200, tablet: 280 }
const OTHER_CHART_TYPES = { bar: 'line', line: 'bar' }

function buildSeries({ chartType, direction }, points, t) {
  const isLine = chartType === 'line'
  const hasYearEarlierValues = points.some((point) => point.yearEarlierValue !== null)
  const yearEarlier = {
    key: 'yearEarlierValue',
    label: t('history.yearEarlier'),
    color: seriesColors.comparison,
    type: isLine && hasYearEarlierValues ? 'dashed' : 'tooltip',
  }
  if (direction !== 'both') return [...buildDirectionSeries(t, chartType, [direction]), yearEarlier]
  const total = {
    key: 'value',
    label: t('terms.total'),
    color: seriesColors.total,
    type: isLine ? 'line' : 'tooltip',
  }
  return [total, ...buildDirectionSeries(t, chartType), yearEarlier]
}

export function HistoryChartCard({ history, filters }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const height = CHART_HEIGHTS[useIsTablet() ? 'tablet' : 'phone']
  const { metric, granularity, drillDown } = filters
  const metricName = t(`terms.metric.${metric}`)
  const range = formatBucketRange(history.range, granularity, formatter)
  const [comparison] = listComparisons(history.totalComparisons)
  const otherChartType = OTHER_CHART_TYPES[filters.chartType]
  const drillAction = drillDown && {
    label: t(`history.drillDown.${granularity}`),
    onPress: (point) => drillDown(point.period),
  }

  return (
    <Card>
      <HeadlineFigure
        label={t('history.headline', { metric: metricName, range })}
        metric={metric}
        value={history.total}
        changePercent={comparison?.changePercent}
        changeCaption={comparison && t(`terms.${comparison.type}`)}
      />
      <Row isSpread style={styles.toolbar}>
        <Text variant="caption">{t('history.chartHint')}</Text>
        <IconButton
          icon={`chart-${otherChartType}`}
          label={t(`history.showChart.${otherChartType}`)}
          onPress={() => filters.setChartType(otherChartType)}
        />
      </Row>
      <Chart
        key={range}
        label={t(`history.chartLabel.${granularity}`, { metric: metricName })}
        metric={metric}
        points={history.points}
        series={buildSeries(filters, history.points, t)}
        height={height}
        action={drillAction}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -spacing.md, marginRight: -spacing.sm },
})
