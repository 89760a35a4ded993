import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayoutSize } from '@/hooks/useLayoutSize'
import { typography } from '@/theme'
import { estimateTextWidth } from '@/utils/textWidth'

import { Text } from './Text'

const LINE_HEIGHT_EM = 1.22

/** A one-line figure whose font size shrinks to the available width, so no digit is cut off. */
export function FittedText({ fontSize = typography.figure.fontSize, children, ...textProps }) {
  const { fontScale } = useWindowDimensions()
  const [{ width }, handleLayout] = useLayoutSize()
  const textWidth = estimateTextWidth(String(children), fontSize * fontScale)
  const shrinkFactor = width > 0 ? Math.min(1, width / textWidth) : 1

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, { minHeight: fontSize * LINE_HEIGHT_EM }]}
    >
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        {...textProps}
        style={[styles.text, { fontSize: fontSize * shrinkFactor }]}
      >
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  text: { includeFontPadding: false },
})
