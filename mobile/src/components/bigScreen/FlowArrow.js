import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { Dot, Icon } from '@/components/common'
import { DISABLED_OPACITY } from '@/theme'

import { DIRECTION_COLORS } from './Panel'
import { useBigScreenSizes } from './useBigScreenSizes'

const VISIBLE_DOT_COUNT = 4
const GLYPH_MARGIN_RATIO = 0.33
const STEP_TIMING = { duration: 500, easing: Easing.linear }

/** A dotted arrow: imports point right and exports left. The dots move while `isActive`. */
export function FlowArrow({ direction, isActive }) {
  const { barHeight: dotSize, fontSizes } = useBigScreenSizes()
  const color = DIRECTION_COLORS[direction]
  const dotPitch = dotSize * 1.8
  const arrowSize = fontSizes.title * 1.2
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * dotPitch }],
  }))

  useEffect(() => {
    if (!isActive) return undefined
    progress.set(0)
    progress.set(withRepeat(withTiming(1, STEP_TIMING), -1))
    return () => cancelAnimation(progress)
  }, [isActive, progress])

  return (
    <View
      style={[styles.row, direction === 'export' && styles.mirrored, !isActive && styles.inactive]}
    >
      <View style={[styles.track, { width: dotPitch * VISIBLE_DOT_COUNT }]}>
        <Animated.View style={[styles.row, { gap: dotPitch - dotSize }, animatedStyle]}>
          {Array.from({ length: VISIBLE_DOT_COUNT + 1 }, (_, index) => (
            <Dot key={index} color={color} size={dotSize} />
          ))}
        </Animated.View>
      </View>
      <View style={{ marginHorizontal: -arrowSize * GLYPH_MARGIN_RATIO }}>
        <Icon name="chevron-right" size={arrowSize} color={color} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  inactive: { opacity: DISABLED_OPACITY },
})
