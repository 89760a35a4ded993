import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Card, Dot, IconDisc, Notice, Row, Text } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'
import { colors, spacing } from '@/theme'

import { isRunActive } from './useForecast'

const MARKER_SIZE = 28

function StepMarker({ state, reachedAt, isActive }) {
  if (isActive) {
    return (
      <Dot color={colors.tint} size={MARKER_SIZE}>
        <ActivityIndicator color={colors.primary} />
      </Dot>
    )
  }
  if (!reachedAt) return <IconDisc icon="circle-small" tone="grey" size={MARKER_SIZE} />
  if (state === 'failed') return <IconDisc icon="close" tone="red" size={MARKER_SIZE} />
  return <IconDisc icon="check" tone="green" size={MARKER_SIZE} />
}

export function RunStepsCard({ run, hasPreviousResult }) {
  const { t } = useTranslation()
  const { formatDate, formatTimeWithSeconds } = useFormatter()
  const hasFailed = run.state === 'failed'
  const steps = [
    { state: 'queued', reachedAt: run.queuedAt },
    { state: 'running', reachedAt: run.startedAt },
    { state: hasFailed ? 'failed' : 'done', reachedAt: run.finishedAt },
  ]

  return (
    <Card
      title={t('forecast.run.title')}
      caption={`${t(`terms.metric.${run.metric}`)} · ${formatDate(run.queuedAt)}`}
    >
      <Row testID="run-steps" aria-live="polite" gap={0} style={styles.steps}>
        <View style={styles.connector} />
        {steps.map((step) => (
          <View key={step.state} accessible style={styles.step}>
            <StepMarker {...step} isActive={isRunActive(run) && step.state === run.state} />
            <Text variant="smallStrong" style={styles.stepLabel}>
              {t(`forecast.run.state.${step.state}`)}
            </Text>
            <Text variant="caption" isTabular>
              {formatTimeWithSeconds(step.reachedAt)}
            </Text>
          </View>
        ))}
      </Row>
      {hasFailed && (
        <Notice tone="red" title={t(`forecast.run.failure.${run.error}`)}>
          {hasPreviousResult && t('forecast.run.previousResultKept')}
        </Notice>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  step: { flex: 1, alignItems: 'center' },
  stepLabel: { marginTop: spacing.xs },
  // Runs between the centres of the first and the last of three equal columns.
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '17%',
    right: '17%',
    height: 2,
    backgroundColor: colors.border,
  },
})
