import { useTranslation } from 'react-i18next'

import { Card, Stack, SwitchRow, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { tones } from '@/theme'

import { AnalysisHeadline } from './AnalysisHeadline'
import { TrendChart } from './TrendChart'

export function SummaryCard({ analysis, filters, onFiltersChange }) {
  const { t } = useTranslation()
  const { formatDateRange, formatPeriod } = useFormatter()
  const { previous, dayCount, recordedDayCount } = analysis
  const hasMissingDays = !analysis.isRunning && recordedDayCount < dayCount
  const formatRange = ({ startDate, endDate }) => formatDateRange(startDate, endDate)

  return (
    <Card>
      <AnalysisHeadline analysis={analysis} filters={filters} />
      {analysis.dimension === 'time' && (
        <TrendChart analysis={analysis} direction={filters.direction} />
      )}
      <Stack gap={2}>
        <Text variant="caption">
          {previous
            ? t('analysis.comparedRanges', {
                current: formatRange(previous.currentRange),
                earlier: formatRange(previous.earlierRange),
              })
            : t('analysis.noComparison')}
        </Text>
        <Text variant="caption" color={hasMissingDays && tones.amber.text}>
          {t('analysis.recordedDays', { dayCount, recordedDayCount })}
        </Text>
        {analysis.isRunning && (
          <SwitchRow
            label={t('analysis.compareWholePeriod', {
              period: formatPeriod(analysis.previousPeriodKey),
            })}
            value={filters.compareWholePeriod}
            onChange={(compareWholePeriod) => onFiltersChange({ compareWholePeriod })}
          />
        )}
      </Stack>
    </Card>
  )
}
