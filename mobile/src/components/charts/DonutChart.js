import { memo } from 'react'
import isEqual from 'react-fast-compare'
import { StyleSheet, View } from 'react-native'

import { Dot, Row, Stack, Text } from '@/components/common'
import { spacing } from '@/theme'

import { buildDonutShapes, DONUT_DIAMETER } from './geometry/donutShapes'
import { GrowingView } from './GrowingView'
import { ShapeCanvas } from './ShapeCanvas'

/** Draws `slices`, each `{label, value, valueText, color}`, beside their legend. */
export const DonutChart = memo(function DonutChart({ label, slices }) {
  return (
    <Row gap={spacing.lg} style={styles.chart}>
      <View accessible role="img" aria-label={label}>
        <GrowingView transformName="scale">
          <ShapeCanvas
            shapes={buildDonutShapes(slices)}
            width={DONUT_DIAMETER}
            height={DONUT_DIAMETER}
          />
        </GrowingView>
      </View>
      <Stack gap={6} style={styles.legend}>
        {slices.map((slice) => (
          <Row key={slice.label} accessible gap={6}>
            <Dot color={slice.color} size={10} />
            <Text variant="small" style={styles.sliceLabel}>
              {slice.label}
            </Text>
            <Text variant="smallStrong" isTabular>
              {slice.valueText}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  )
}, isEqual)

const styles = StyleSheet.create({
  chart: { flexWrap: 'wrap', justifyContent: 'space-evenly' },
  legend: { flexGrow: 1, maxWidth: 280 },
  sliceLabel: { flexGrow: 1 },
})
