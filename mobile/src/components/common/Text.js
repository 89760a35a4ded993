import { Text as NativeText, StyleSheet } from 'react-native'

import { colors, typography } from '@/theme'

export function Text({ variant = 'body', color, align, isTabular = false, style, ...textProps }) {
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        color && { color },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
})
