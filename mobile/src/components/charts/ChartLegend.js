import { StyleSheet, View } from 'react-native'

import { Row, Text } from '@/components/common'
import { radii } from '@/theme'

import { UNFINISHED_OPACITY } from './geometry/series'

function Swatch({ type, color, isUnfinished }) {
  if (type === 'dashed') {
    const dash = <View style={[styles.dash, { backgroundColor: color }]} />
    return (
      <Row gap={2}>
        {dash}
        {dash}
      </Row>
    )
  }
  if (isUnfinished && type !== 'bar')
    return <View style={[styles.swatch, styles.ring, { borderColor: color }]} />
  return (
    <View style={[styles.swatch, { backgroundColor: color }, isUnfinished && styles.unfinished]} />
  )
}

export function ChartLegend({ items, palette }) {
  return (
    <Row isWrapping gap={10} style={styles.legend}>
      {items.map(({ label, type, color, isUnfinished }) => (
        <Row key={label} gap={5} style={styles.item}>
          <Swatch type={type} color={color} isUnfinished={isUnfinished} />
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
    justifyContent: 'center',
    marginTop: 6,
  },
  item: { maxWidth: '100%' },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  unfinished: { opacity: UNFINISHED_OPACITY },
  ring: { borderRadius: radii.pill, borderWidth: 1.5 },
  dash: { width: 4, height: 2 },
})
