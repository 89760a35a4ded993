import { StyleSheet, View } from 'react-native'

import { Row, Text } from '@/components/common'
import { spacing } from '@/theme'

export function ChartLegend({ items, palette }) {
  return (
    <Row style={styles.legend}>
      {items.map(({ label, color, opacity }) => (
        <Row key={label} gap={5} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
          <Text variant="caption" color={palette.text}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  legend: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: 6,
  },
  item: { maxWidth: '100%' },
  swatch: { width: 9, height: 9, borderRadius: 3 },
})
