import { StyleSheet, View } from 'react-native'

import { Icon, Row, Stack, Text, Touchable } from '@/components/common'
import { colors, darkColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

const CURSOR_OFFSET = 12
const DOT_SIZE = 9
const MIN_WIDTH_LIMIT_RATIO = 0.62

function TooltipRow({ label, color, text }) {
  return (
    <Row isWrapping>
      <Row gap={5} style={styles.seriesName}>
        <View style={[styles.dot, color && { backgroundColor: color, borderWidth: 1 }]} />
        <Text variant="caption" color={darkColors.muted} numberOfLines={1}>
          {label}
        </Text>
      </Row>
      <Text variant="caption" color={colors.onPrimary} align="right" style={styles.value}>
        {text}
      </Text>
    </Row>
  )
}

/** Sits on the wider side of the selected point, and overlaps it only if that side is too narrow. */
export function ChartTooltip({ content, x, chartWidth, action }) {
  const flexDirection = x > chartWidth / 2 ? 'row-reverse' : 'row'
  const offset = Math.min(x, chartWidth - x) + CURSOR_OFFSET
  const maxWidth = Math.max(chartWidth - offset, chartWidth * MIN_WIDTH_LIMIT_RATIO)

  return (
    <View style={[styles.layer, { flexDirection }]}>
      <View style={[styles.spacer, { width: offset }]} />
      <View testID="chart-tooltip" style={[styles.tooltip, { maxWidth }]}>
        <Stack gap={2} style={styles.content}>
          <Text variant="caption" color={darkColors.text}>
            {content.title}
          </Text>
          {content.rows.map((row) => (
            <TooltipRow key={row.label} {...row} />
          ))}
        </Stack>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="smallStrong" color={darkColors.accent}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={darkColors.accent} />
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  tooltip: {
    pointerEvents: 'box-none',
    backgroundColor: colors.text,
    borderColor: darkColors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  content: { padding: spacing.sm, pointerEvents: 'none' },
  seriesName: { maxWidth: '100%' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderColor: darkColors.text,
    borderRadius: radii.pill,
  },
  value: { flexGrow: 1, fontWeight: '700' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderTopColor: darkColors.border,
    borderTopWidth: 1,
    // On Android, a tap on a view without a background reaches the chart's gesture below it.
    backgroundColor: colors.text,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
})
