import { useTranslation } from 'react-i18next'

import { DonutChart } from '@/components/charts'
import { buildAgeBandSlices } from '@/components/charts/ageBandSlices'
import { Divider, Notice, QueryState, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { AnalysisHeadline } from './AnalysisHeadline'
import { getBreakdownTitle } from './analysisText'
import { TrendChart } from './TrendChart'

function AgeBandChart({ analysis }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const title = getBreakdownTitle(analysis, t)
  const slices = buildAgeBandSlices(analysis.items, { t, formatter })

  return (
    <>
      <Text variant="label">{title}</Text>
      <DonutChart label={title} slices={slices} />
    </>
  )
}

/** The trend and the age split of one category, under the screen's `filters`. */
export function CategoryDetail({ trendQuery, ageBandQuery, periodKey, filters }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()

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
