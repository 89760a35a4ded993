import { StyleSheet, View } from 'react-native'

import { colors, radii } from '@/theme'

/** A horizontal bar filled to `fraction` (0 to 1). Without `label` it is decorative. */
export function ProgressBar({ fraction, label, color = colors.primary, style }) {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
})
