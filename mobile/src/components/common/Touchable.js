import { Pressable, StyleSheet, View } from 'react-native'

import { DISABLED_OPACITY } from '@/theme'

/** A button with pressed and disabled states. Without `onPress` it is a plain view. */
export function Touchable({ onPress, disabled, style, ...viewProps }) {
  if (!onPress) return <View {...viewProps} style={style} />
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: DISABLED_OPACITY },
})
