import { useEffect } from 'react'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const TIMING = {
  duration: 450,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
}

/** Animates `transformName` (`scale`, `scaleX` or `scaleY`) from 0 to 1 on mount. */
export function GrowingView({ transformName, style, children }) {
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ [transformName]: progress.get() }],
  }))

  useEffect(() => {
    progress.set(withTiming(1, TIMING))
  }, [progress])

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
}
