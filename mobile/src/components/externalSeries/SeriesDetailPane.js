import { useTranslation } from 'react-i18next'

import { getExternalSeries } from '@/api/externalSeries'
import { Chart } from '@/components/charts'
import {
  Card,
  FittedText,
  ListRow,
  Notice,
  QueryState,
  ScrollPane,
  Stack,
  Text,
} from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneQuery } from '@/hooks/useZoneQuery'
import { seriesColors } from '@/theme'

function SeriesChartCard({ series }) {
  const { t, i18n } = useTranslation()
  const { formatNumber, formatPeriod } = useFormatter()
  const label = series.label[i18n.language]
  return (
    <Card title={label}>
      <Stack gap={0}>
        <Text variant="label">
          {t('externalSeries.latestValue', { month: formatPeriod(series.lastMonth) })}
        </Text>
        <FittedText fontSize={24}>{formatNumber(series.points.at(-1).value)}</FittedText>
      </Stack>
      <Chart
        label={label}
        points={series.points.map(({ month, value }) => ({ period: month, value }))}
        series={[
          {
            key: 'value',
            label: t('externalSeries.monthlyValue'),
            color: seriesColors.total,
            type: 'line',
          },
        ]}
        hasZeroBaseline={false}
      />
    </Card>
  )
}

function UsageNotice({ series: { isUsed, dropReason } }) {
  const { t } = useTranslation()
  if (isUsed === null) return <Notice>{t('externalSeries.notInRun')}</Notice>
  return (
    <Notice tone={isUsed ? 'green' : 'amber'}>
      {t(`externalSeries.usage.${dropReason ?? 'used'}.explanation`)}
    </Notice>
  )
}

function SeriesFactsCard({ series }) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const facts = {
    provider: series.provider?.[i18n.language],
    seriesCode: series.seriesCode,
    monthsCount: formatter.formatNumber(series.monthsCount),
    range: formatter.formatPeriodRange(series.firstMonth, series.lastMonth),
    lastSyncedAt: formatter.formatDateTime(series.lastSyncedAt),
    licence: series.licence && t(`externalSeries.licences.${series.licence}`, series.licence),
  }
  return (
    <Card isFlush>
      {Object.entries(facts).map(
        ([key, value]) =>
          value && <ListRow key={key} title={t(`externalSeries.facts.${key}`)} value={value} />,
      )}
    </Card>
  )
}

export function SeriesDetailPane({ seriesId }) {
  const query = useZoneQuery('externalSeriesDetail', getExternalSeries, { seriesId })
  return (
    <ScrollPane onRefresh={query.refetch}>
      <QueryState query={query}>
        {(series) => (
          <>
            <SeriesChartCard series={series} />
            <UsageNotice series={series} />
            <SeriesFactsCard series={series} />
          </>
        )}
      </QueryState>
    </ScrollPane>
  )
}
