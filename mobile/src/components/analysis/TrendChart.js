import { useTranslation } from 'react-i18next'

import { Chart } from '@/components/charts'
import { seriesColors } from '@/theme'

/** Draws an analysis by time in chronological order. */
export function TrendChart({ analysis: { items, metric }, direction }) {
  const { t } = useTranslation()
  const color = seriesColors[direction] ?? seriesColors.total
  return (
    <Chart
      label={t('analysis.trendTitle', { metric: t(`terms.metric.${metric}`) })}
      metric={metric}
      height={170}
      points={items.map((item) => ({ ...item, period: item.dimensionValue }))}
      series={[{ type: 'bar', key: 'value', label: t(`terms.direction.${direction}`), color }]}
    />
  )
}
