import { useTranslation } from 'react-i18next'

import { getAnalysis } from '@/api/analysis'
import { DonutChart } from '@/components/charts'
import { Divider, Notice, QueryState, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { useZoneQuery } from '@/hooks/useZoneQuery'
import { ageBandColors } from '@/theme'

import { AnalysisHeadline } from './AnalysisHeadline'
import { getBreakdownTitle, getItemLabel } from './analysisText'
import { TrendChart } from './TrendChart'

function AgeBandChart({ analysis }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const title = getBreakdownTitle(analysis, t)
  const slices = analysis.items.map((item) => ({
    label: getItemLabel(item, analysis.dimension, { t, formatter }),
    value: item.value,
    valueText: formatter.formatPercent(item.sharePercent),
    color: ageBandColors[item.dimensionValue],
  }))

  return (
    <>
      <Text variant="label">{title}</Text>
      <DonutChart label={title} slices={slices} />
    </>
  )
}

/** The trend and the age split of one category, under the screen's `filters`. */
export function CategoryDetail({ category, periodKey, filters }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const params = { ...filters, periodKey, category }
  const trendQuery = useZoneQuery('analysis', getAnalysis, { ...params, dimension: 'time' })
  const ageBandQuery = useZoneQuery('analysis', getAnalysis, { ...params, dimension: 'ageBand' })

  return (
    <QueryState
      query={trendQuery}
      isEmpty={({ total }) => total === null}
      empty={
        <Notice tone="grey">
          {t('analysis.empty.title', { period: formatPeriod(periodKey) })}
        </Notice>
      }
    >
      {(trend) => (
        <>
          <AnalysisHeadline analysis={trend} filters={filters} />
          <TrendChart analysis={trend} direction={filters.direction} />
          <Divider />
          <QueryState query={ageBandQuery} skeleton="text">
            {(analysis) => <AgeBandChart analysis={analysis} />}
          </QueryState>
        </>
      )}
    </QueryState>
  )
}
