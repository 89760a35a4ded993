import { useTranslation } from 'react-i18next'

import { Stack, Steps, Text } from '@/components/common'
import { colors, spacing } from '@/theme'

const STEP_NAMES = ['upload', 'check', 'commit']

function getStepStatus(stepIndex, activeIndex) {
  if (stepIndex === activeIndex) return 'active'
  return stepIndex < activeIndex ? 'done' : 'pending'
}

export function ImportProgress({ activeStep, message }) {
  const { t } = useTranslation()
  const steps = STEP_NAMES.map((name, index) => ({
    label: t(`imports.steps.${name}`),
    status: getStepStatus(index, STEP_NAMES.indexOf(activeStep)),
  }))

  return (
    <Stack accessible role="progressbar" aria-label={message} gap={spacing.sm}>
      <Steps steps={steps} />
      <Text variant="small" color={colors.muted} align="center">
        {message}
      </Text>
    </Stack>
  )
}
