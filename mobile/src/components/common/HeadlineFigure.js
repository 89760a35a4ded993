import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormatter } from '@/hooks/useFormatter'

import { ChangeBadge } from './ChangeBadge'
import { FittedText } from './FittedText'
import { Row, Stack } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A rounded figure with its change. A tap toggles the exact value. */
export function HeadlineFigure({ label, metric, value, changePercent, changeCaption }) {
  const { t } = useTranslation()
  const { formatMetric, formatExactMetric } = useFormatter()
  const [isExact, setIsExact] = useState(false)

  return (
    <Row>
      <Touchable
        onPress={() => setIsExact(!isExact)}
        accessibilityHint={t('ui.showExactValue')}
        style={styles.figure}
      >
        <Text variant="label">{label}</Text>
        <FittedText>
          {isExact ? formatExactMetric(metric, value) : formatMetric(metric, value)}
        </FittedText>
      </Touchable>
      {changePercent !== undefined && (
        <Stack accessible gap={2} style={styles.change}>
          <ChangeBadge percent={changePercent} />
          <Text variant="caption" align="right">
            {changeCaption}
          </Text>
        </Stack>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  change: { alignItems: 'flex-end', maxWidth: '42%' },
})
