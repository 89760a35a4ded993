import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Chart } from '@/components/charts'
import { Button, Card, Stack, Table, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

import { buildActualSeries, buildPredictedPoints, buildPredictedSeries } from './forecastChart'

function HoldoutTable({ metric, points }) {
  const { t } = useTranslation()
  const { createColumnFormat, formatPercent, formatRowPeriod } = useFormatter()
  const { unitLabel, formatValue } = createColumnFormat(
    metric,
    points.flatMap(({ predicted, actual }) => [predicted, actual]),
  )
  const columns = [
    { key: 'month', title: unitLabel, flex: 1.3 },
    { key: 'predicted', title: t('forecast.predicted') },
    { key: 'actual', title: t('forecast.actual') },
    { key: 'error', title: t('forecast.holdout.error'), isStrong: true },
  ]
  const rows = points.map((point) => ({
    key: point.month,
    cells: {
      month: formatRowPeriod(point.month),
      predicted: formatValue(point.predicted),
      actual: formatValue(point.actual),
      error: formatPercent(point.errorPercent),
    },
  }))
  return <Table columns={columns} rows={rows} />
}

export function HoldoutCard({ metric, points }) {
  const { t } = useTranslation()
  const { formatPeriodRange } = useFormatter()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <Card
      isFlush
      testID="holdout-card"
      title={t('forecast.holdout.title')}
      caption={formatPeriodRange(points[0].month, points.at(-1).month)}
    >
      <Stack style={styles.body}>
        <Chart
          label={t('forecast.holdout.title')}
          metric={metric}
          height={160}
          hasZeroBaseline={false}
          points={buildPredictedPoints(points)}
          series={[buildActualSeries(t), buildPredictedSeries(t)]}
        />
        <Text variant="caption">{t('forecast.holdout.explanation')}</Text>
      </Stack>
      {isExpanded && <HoldoutTable metric={metric} points={points} />}
      <Button
        variant="text"
        label={t(isExpanded ? 'forecast.holdout.hideMonths' : 'forecast.holdout.showMonths')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
})
