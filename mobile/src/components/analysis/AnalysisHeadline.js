import { useTranslation } from 'react-i18next'

import { HeadlineFigure } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

export function AnalysisHeadline({ analysis, filters }) {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const { metric, periodKey, previousPeriodKey, isRunning } = analysis
  const isToDate = isRunning && !filters.compareWholePeriod

  return (
    <HeadlineFigure
      label={t('analysis.headline', {
        metric: t(`terms.metric.${metric}`),
        period: formatPeriod(periodKey),
      })}
      metric={metric}
      value={analysis.total}
      changePercent={analysis.previous?.changePercent ?? null}
      changeCaption={t(isToDate ? 'analysis.changeOnSameDays' : 'analysis.changeOn', {
        period: formatPeriod(previousPeriodKey),
      })}
    />
  )
}
