import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'

import { colors, MIN_TOUCH_SIZE, radii } from '@/theme'

export function IconButton({ icon, label, color = colors.primary, onPress, disabled }) {
  return (
    <PaperIconButton
      icon={icon}
      size={22}
      iconColor={color}
      accessibilityLabel={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radii.pill },
})
