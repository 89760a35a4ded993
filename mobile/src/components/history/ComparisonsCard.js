import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, ChangeBadge, Icon, Row, Stack, Text, Touchable } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { spacing } from '@/theme'

import { listComparisons } from './comparisons'
import { getPeriodKey } from './ranges'

function ComparedValue({ range, value, metric }) {
  const { formatDateRange, formatMetric } = useFormatter()
  return (
    <Row isSpread>
      <Text variant="caption">{formatDateRange(range.startDate, range.endDate)}</Text>
      <Text variant="small" isTabular>
        {formatMetric(metric, value)}
      </Text>
    </Row>
  )
}

function ComparisonRow({ subject, comparison, metric }) {
  const { t } = useTranslation()
  return (
    <Stack accessible gap={2} style={styles.comparison}>
      <Row isSpread>
        <Text variant="smallStrong">{t(`history.comparison.${comparison.type}`, { subject })}</Text>
        <ChangeBadge percent={comparison.changePercent} />
      </Row>
      <ComparedValue
        range={comparison.currentRange}
        value={comparison.currentValue}
        metric={metric}
      />
      <ComparedValue
        range={comparison.earlierRange}
        value={comparison.earlierValue}
        metric={metric}
      />
    </Stack>
  )
}

/** The dates and sums behind the changes of the total and of the unfinished bucket. */
export function ComparisonsCard({ history, filters, isInitiallyExpanded }) {
  const { t } = useTranslation()
  const { formatDateRange, formatPeriod } = useFormatter()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const totalRows = listComparisons(history.totalComparisons).map((comparison) => ({
    subject: t('terms.total'),
    comparison,
  }))
  const runningRows = listComparisons(history.runningComparisons).map((comparison) => ({
    subject: formatPeriod(getPeriodKey(comparison.currentRange.startDate, filters.granularity)),
    comparison,
  }))
  const rows = history.points.length > 1 ? [...totalRows, ...runningRows] : totalRows
  if (rows.length === 0) return null
  const { currentRange, earlierRange } = rows[0].comparison

  return (
    <Card isFlush>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row isSpread style={styles.toggle}>
          <Stack gap={0} style={styles.toggleText}>
            <Text variant="cardTitle">{t('history.comparison.title')}</Text>
            {!isExpanded && (
              <Text variant="caption">
                {t('history.comparison.ranges', {
                  current: formatDateRange(currentRange.startDate, currentRange.endDate),
                  earlier: formatDateRange(earlierRange.startDate, earlierRange.endDate),
                })}
              </Text>
            )}
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Touchable>
      {isExpanded &&
        rows.map((row) => (
          <ComparisonRow key={row.subject + row.comparison.type} {...row} metric={filters.metric} />
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  toggleText: { flex: 1 },
  comparison: { padding: spacing.md },
})
