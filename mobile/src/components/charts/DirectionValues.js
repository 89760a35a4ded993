import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Dot, Row, Text } from '@/components/common'
import { seriesColors, spacing } from '@/theme'
import { DIRECTIONS } from '@/utils/dimensions'

/** One line with `values.importValue` and `values.exportValue`, in the colours of their series. */
export function DirectionValues({ values, formatValue }) {
  const { t } = useTranslation()
  return (
    <Row isWrapping gap={spacing.md} style={styles.line}>
      {DIRECTIONS.map((direction) => (
        <Row key={direction} gap={spacing.xs}>
          <Dot color={seriesColors[direction]} size={6} />
          <Text variant="caption" isTabular>
            {t(`terms.direction.${direction}`)} {formatValue(values[`${direction}Value`])}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
})
