import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RankedBars } from '@/components/charts'
import { Card, IconButton, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useShareCsv } from '@/hooks/useShareCsv'
import { ageBandColors, seriesColors } from '@/theme'

import { buildCsvFileName, buildCsvRows, getBreakdownTitle, getItemLabel } from './analysisText'

const COLLAPSED_ITEM_COUNTS = { phone: 7, tablet: 12 }

export function BreakdownCard({ analysis, filters, selectedCategory, onSelectCategory }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isTablet = useIsTablet()
  const shareCsv = useShareCsv()
  const [isExact, setIsExact] = useState(false)
  const { dimension, metric } = analysis
  const formatValue = isExact ? formatter.formatExactMetric : formatter.formatMetric

  const bars = analysis.items
    .filter((item) => item.rank !== null)
    .sort((left, right) => left.rank - right.rank)
    .map((item) => ({
      key: item.dimensionValue,
      label: getItemLabel(item, dimension, { t, formatter }),
      value: item.value,
      valueText: formatValue(metric, item.value),
      detailText: t('analysis.share', { percent: formatter.formatPercent(item.sharePercent) }),
      changePercent: item.changePercent,
      color:
        dimension === 'ageBand'
          ? ageBandColors[item.dimensionValue]
          : seriesColors[filters.direction],
      isSelected: item.dimensionValue === selectedCategory,
      onPress: () =>
        dimension === 'category' ? onSelectCategory(item.dimensionValue) : setIsExact(!isExact),
    }))

  function shareTable() {
    shareCsv(buildCsvFileName(analysis, filters), buildCsvRows(analysis, { t, formatter }))
  }

  return (
    <Card
      testID="analysis-breakdown"
      title={getBreakdownTitle(analysis, t)}
      action={
        <IconButton icon="share-variant-outline" label={t('ui.shareCsv')} onPress={shareTable} />
      }
    >
      <RankedBars
        items={bars}
        collapsedCount={isTablet ? COLLAPSED_ITEM_COUNTS.tablet : COLLAPSED_ITEM_COUNTS.phone}
      />
      <Text variant="caption" align="center">
        {t(`analysis.breakdownHint.${dimension}`)}
      </Text>
    </Card>
  )
}
