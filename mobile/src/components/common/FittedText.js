import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useLayoutSize } from '@/hooks/useLayoutSize'
import { typography } from '@/theme'
import { estimateTextWidth } from '@/utils/textWidth'

import { Text } from './Text'

const LINE_HEIGHT_EM = 1.22
// A line with Chinese characters is taller. Every figure reserves that height, so that figures side
// by side align, and negative margins remove the excess.
const RESERVED_HEIGHT_EM = 1.48

/** A one-line figure whose font size shrinks to the available width, so no digit is cut off. */
export function FittedText({ fontSize = typography.figure.fontSize, children, ...textProps }) {
  const { fontScale } = useWindowDimensions()
  const [{ width }, handleLayout] = useLayoutSize()
  const scaledFontSize = textProps.allowFontScaling === false ? fontSize : fontSize * fontScale
  const minHeight = scaledFontSize * RESERVED_HEIGHT_EM
  const marginVertical = (scaledFontSize * LINE_HEIGHT_EM - minHeight) / 2
  const textWidth = estimateTextWidth(String(children), scaledFontSize)
  const shrinkFactor = width > 0 ? Math.min(1, width / textWidth) : 1

  return (
    <View onLayout={handleLayout} style={[styles.container, { minHeight, marginVertical }]}>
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
