import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useIsTablet } from '@/hooks/useIsTablet'
import { spacing } from '@/theme'

export function Stack({ gap = spacing.md, style, ...viewProps }) {
  return <View {...viewProps} style={[{ gap }, style]} />
}

export function Row({ gap = spacing.sm, isSpread, isWrapping, style, ...viewProps }) {
  const gapStyle = isWrapping ? { columnGap: gap, flexWrap: 'wrap' } : { gap }
  return <View {...viewProps} style={[styles.row, gapStyle, isSpread && styles.spread, style]} />
}

/** Places `left` and `right` side by side on a tablet and stacks them on a phone. */
export function Columns({
  left,
  right,
  leftFlex = 1,
  rightFlex = 1,
  isFullHeight = false,
  isStackedInPortrait = false,
}) {
  const { width, height } = useWindowDimensions()
  const isSideBySide = useIsTablet() && (width > height || !isStackedInPortrait)
  return (
    <Stack style={[isSideBySide && styles.columns, isFullHeight && styles.fullHeight]}>
      <Stack style={isSideBySide && { flex: leftFlex }}>{left}</Stack>
      <Stack style={isSideBySide && [{ flex: rightFlex }, isFullHeight && styles.rightPane]}>
        {right}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row' },
  // Full-height columns hold scrolling panes, whose own page paddings overlap to form the gap.
  fullHeight: { flex: 1, gap: 0 },
  rightPane: { marginLeft: -spacing.lg },
})
