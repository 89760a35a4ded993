import { StyleSheet, View } from 'react-native'

import { FittedText, Row, Text } from '@/components/common'
import { darkColors, radii, seriesColors, typography } from '@/theme'

import { useBigScreenSizes } from './useBigScreenSizes'

export const DIRECTION_COLORS = { import: darkColors.accent, export: seriesColors.export }

/** One line of text. It scales with the window, since the layout cannot scroll. */
export function PanelText({ size = 'caption', isStrong = false, style, ...textProps }) {
  const fontSize = useBigScreenSizes().fontSizes[size]
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      color={isStrong ? darkColors.text : darkColors.muted}
      {...textProps}
      style={[
        style,
        isStrong && styles.strong,
        { fontSize, lineHeight: Math.round(fontSize * 1.3) },
      ]}
    />
  )
}

export function PanelFigure({ size, isStale, ...textProps }) {
  const fontSize = useBigScreenSizes().fontSizes[size]
  return (
    <FittedText
      fontSize={fontSize}
      allowFontScaling={false}
      color={isStale ? darkColors.muted : darkColors.text}
      {...textProps}
    />
  )
}

export function PanelMessage({ children }) {
  return (
    <View style={styles.message}>
      <PanelText size="body" align="center" numberOfLines={3}>
        {children}
      </PanelText>
    </View>
  )
}

export function Panel({ title, accessory, style, children, ...viewProps }) {
  const { padding, gap } = useBigScreenSizes()
  return (
    <View
      {...viewProps}
      style={[styles.panel, { padding, paddingHorizontal: padding + 2, gap: gap / 3 }, style]}
    >
      <Row isSpread isWrapping>
        <PanelText role="heading" style={styles.title}>
          {title}
        </PanelText>
        {accessory}
      </Row>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexBasis: 0,
    backgroundColor: darkColors.panel,
    borderColor: darkColors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  title: { ...typography.label, color: darkColors.muted },
  strong: { fontWeight: '700' },
  message: { flex: 1, justifyContent: 'center' },
})
