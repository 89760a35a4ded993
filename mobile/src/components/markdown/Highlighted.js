import { createContext, useContext } from 'react'
import { StyleSheet, Text } from 'react-native'

import { tones } from '@/theme'

import { splitAtTerms } from './highlights'

/** The terms that `Highlighted` and `Markdown` mark in their text. */
export const HighlightContext = createContext([])

/** Renders `text` inside a Text element, with the terms of `HighlightContext` marked. */
export function Highlighted({ text }) {
  const terms = useContext(HighlightContext)
  return splitAtTerms(text, terms).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} testID="highlight" style={styles.match}>
        {part}
      </Text>
    ),
  )
}

const styles = StyleSheet.create({
  match: { backgroundColor: tones.amber.fill, color: tones.amber.text, fontWeight: '700' },
})
