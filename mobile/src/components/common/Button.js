import { ActivityIndicator, StyleSheet } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'

import { colors, MIN_TOUCH_SIZE, radii, typography } from '@/theme'

const VARIANT_PROPS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'contained-tonal' },
  danger: { mode: 'contained', buttonColor: colors.danger },
  text: { mode: 'text', compact: true },
}

function renderSpinner({ color }) {
  return <ActivityIndicator color={color} />
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  style,
  ...buttonProps
}) {
  const isText = variant === 'text'
  return (
    <PaperButton
      accessibilityLabel={label}
      {...VARIANT_PROPS[variant]}
      {...buttonProps}
      icon={loading ? renderSpinner : icon}
      disabled={disabled || loading}
      style={[styles.button, style]}
      contentStyle={isText ? styles.textContent : styles.content}
      labelStyle={[styles.label, isText && typography.smallStrong]}
    >
      {label}
    </PaperButton>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: 48 },
  textContent: { minHeight: MIN_TOUCH_SIZE },
  label: { ...typography.bodyStrong, fontWeight: '700', letterSpacing: 0 },
})
