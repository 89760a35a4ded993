import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, ChangeCell, IconButton, Stack, Table, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useShareCsv } from '@/hooks/useShareCsv'
import { spacing } from '@/theme'

const MIN_TABLE_WIDTH = 320
const FILLED_BADGE_WINDOW_WIDTH = 720

function buildColumns(t) {
  return [
    { key: 'month', title: t('terms.periodColumn.month'), flex: 1.4 },
    { key: 'lower', title: t('forecast.table.lower') },
    { key: 'predicted', title: t('forecast.predicted'), flex: 1.15, isStrong: true },
    { key: 'upper', title: t('forecast.table.upper') },
    { key: 'changePercent', title: t('terms.yearOnYearShort'), flex: 1.25 },
  ]
}

function buildCsvRows(points, unit, t) {
  const valueTitles = [
    t('forecast.predicted'),
    t('forecast.table.lower'),
    t('forecast.table.upper'),
  ]
  return [
    [
      t('terms.periodColumn.month'),
      ...valueTitles.map((title) => `${title} (${unit})`),
      `${t('terms.yearOnYearShort')} (%)`,
    ],
    ...points.map((point) => [
      point.month,
      point.predicted,
      point.lower,
      point.upper,
      point.changePercent,
    ]),
  ]
}

export function PredictionTable({ forecast }) {
  const { t } = useTranslation()
  const { createColumnFormat, formatPeriod, formatRowPeriod, getMetricUnit } = useFormatter()
  const shareCsv = useShareCsv()
  const { eligibility, metric, points, result } = forecast
  const { unitLabel, formatValue } = createColumnFormat(
    metric,
    points.map(({ upper }) => upper),
  )
  const rows = points.map((point) => ({
    key: point.month,
    cells: {
      month: formatRowPeriod(point.month),
      lower: formatValue(point.lower),
      predicted: formatValue(point.predicted),
      upper: formatValue(point.upper),
      changePercent: (
        <ChangeCell percent={point.changePercent} minWindowWidth={FILLED_BADGE_WINDOW_WIDTH} />
      ),
    },
  }))

  function shareTable() {
    const fileName = `forecast-${result.scope}-${metric}-${points[0].month}.csv`
    shareCsv(fileName, buildCsvRows(points, getMetricUnit(metric), t))
  }

  return (
    <Card
      isFlush
      testID="prediction-table"
      title={t('forecast.table.title', { unit: unitLabel })}
      action={
        <IconButton icon="share-variant-outline" label={t('ui.shareCsv')} onPress={shareTable} />
      }
    >
      <Table columns={buildColumns(t)} rows={rows} minWidth={MIN_TABLE_WIDTH} />
      <Stack gap={spacing.xs} style={styles.notes}>
        <Text variant="caption">{t('forecast.table.note')}</Text>
        {eligibility.incompleteMonth === points[0].month && (
          <Text variant="caption">
            {t('forecast.table.incompleteMonth', { month: formatPeriod(points[0].month) })}
          </Text>
        )}
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  notes: { padding: spacing.md },
})
