import { StyleSheet, View } from 'react-native'

import { Dot, Icon, Row, Stack, Text, Touchable } from '@/components/common'
import { colors, darkColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

const CURSOR_OFFSET = 12

/** Sits on the wider side of the selected point, so that the point stays visible. */
export function ChartTooltip({ content, x, chartWidth, action }) {
  const position =
    x > chartWidth / 2
      ? { right: chartWidth - x + CURSOR_OFFSET, maxWidth: x - CURSOR_OFFSET }
      : { left: x + CURSOR_OFFSET, maxWidth: chartWidth - x - CURSOR_OFFSET }

  return (
    <View testID="chart-tooltip" style={[styles.tooltip, position]}>
      <Stack gap={2} style={styles.content}>
        <Text variant="caption" color={darkColors.text}>
          {content.title}
        </Text>
        {content.rows.map(({ label, color, text }) => (
          <Row key={label} isSpread isWrapping>
            <Row gap={5} style={styles.seriesName}>
              {color && (
                <View style={styles.dotOutline}>
                  <Dot color={color} size={7} />
                </View>
              )}
              <Text variant="caption" color={darkColors.muted} numberOfLines={1}>
                {label}
              </Text>
            </Row>
            <Text variant="caption" color={colors.onPrimary} style={styles.value}>
              {text}
            </Text>
          </Row>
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
  )
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
    backgroundColor: colors.text,
    borderColor: darkColors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  content: { padding: spacing.sm, pointerEvents: 'none' },
  seriesName: { maxWidth: '100%' },
  dotOutline: { borderColor: darkColors.text, borderWidth: 1, borderRadius: radii.pill },
  value: { fontWeight: '700' },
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
