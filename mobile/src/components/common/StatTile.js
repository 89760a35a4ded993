import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { colors, spacing, typography } from '@/theme'

import { Card, cardStyle } from './Card'
import { FittedText } from './FittedText'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const FOUR_TILES_MIN_WIDTH = 600

export function StatTile({
  label,
  labelAccessory,
  value,
  color,
  isSelected,
  isMuted,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      style={[cardStyle, styles.tile, isSelected && styles.selected, isMuted && styles.muted]}
    >
      <View style={styles.tileHeading}>
        <Row isSpread isWrapping gap={0}>
          <Text variant="label">{label}</Text>
          {labelAccessory}
        </Row>
        <FittedText fontSize={24} color={isMuted ? colors.muted : color}>
          {value}
        </FittedText>
      </View>
      {children}
    </Touchable>
  )
}

/** Lays its children out two to a row, or up to four in a wide window. */
export function TileGrid({ children }) {
  const flexBasis = useWindowDimensions().width >= FOUR_TILES_MIN_WIDTH ? '21%' : '40%'
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.gridCell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  )
}

export function StatRow({ items }) {
  return (
    <Card>
      <Row style={styles.statRow}>
        {items.map(({ label, value }) => (
          <View key={label} accessible style={styles.stat}>
            <FittedText fontSize={typography.title.fontSize} align="center">
              {value}
            </FittedText>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: spacing.md },
  // Keeps the figures of one row level when a label wraps.
  tileHeading: { flexGrow: 1, justifyContent: 'space-between' },
  selected: { borderColor: colors.primary, borderWidth: 2, padding: spacing.md - 1 },
  muted: { backgroundColor: colors.divider },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  gridCell: { flexGrow: 1 },
  statRow: { alignItems: 'flex-start' },
  stat: { flexGrow: 1, flexShrink: 1 },
})
