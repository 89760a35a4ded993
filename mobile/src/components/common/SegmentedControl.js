import { StyleSheet, View } from 'react-native'

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

import { Text } from './Text'
import { Touchable } from './Touchable'

const SEGMENT_INSET = 3

export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                align="center"
                color={isSelected ? colors.primary : colors.primaryDark}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.tint, borderRadius: radii.card },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surface },
})
