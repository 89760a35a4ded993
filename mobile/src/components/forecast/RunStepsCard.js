import { useTranslation } from 'react-i18next'

import { Card, Notice, Steps } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { isRunActive } from './useForecast'

function getStepStatus({ state, reachedAt }, run) {
  if (isRunActive(run) && state === run.state) return 'active'
  if (!reachedAt) return 'pending'
  return state === 'failed' ? 'failed' : 'done'
}

export function RunStepsCard({ run, hasPreviousResult }) {
  const { t } = useTranslation()
  const { formatDate, formatTimeWithSeconds } = useFormatter()
  const hasFailed = run.state === 'failed'
  const steps = [
    { state: 'queued', reachedAt: run.queuedAt },
    { state: 'running', reachedAt: run.startedAt },
    { state: hasFailed ? 'failed' : 'done', reachedAt: run.finishedAt },
  ].map((step) => ({
    label: t(`forecast.run.state.${step.state}`),
    caption: formatTimeWithSeconds(step.reachedAt),
    status: getStepStatus(step, run),
  }))

  return (
    <Card
      title={t('forecast.run.title')}
      caption={`${t(`terms.metric.${run.metric}`)} · ${formatDate(run.queuedAt)}`}
    >
      <Steps testID="run-steps" steps={steps} />
      {hasFailed && (
        <Notice tone="red" title={t(`forecast.run.failure.${run.error}`)}>
          {hasPreviousResult && t('forecast.run.previousResultKept')}
        </Notice>
      )}
    </Card>
  )
}
