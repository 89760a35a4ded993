import { memo } from 'react'
import MarkdownDisplay from 'react-native-markdown-display'

import { markdownParser } from './markdownParser'
import { markdownRules } from './markdownRules'
import { markdownStyles } from './markdownStyles'

function mergeStyles(overrides) {
  const entries = Object.entries(overrides).map(([type, style]) => [
    type,
    [markdownStyles[type], style],
  ])
  return { ...markdownStyles, ...Object.fromEntries(entries) }
}

/**
 * Renders selectable Markdown. `children` is source text, or an array of nodes from
 * `parseMarkdownBlocks`. `rules` and `styles` extend the defaults, by node type.
 */
export const Markdown = memo(function Markdown({ rules, styles = {}, children }) {
  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={{ ...markdownRules, ...rules }}
      style={mergeStyles(styles)}
    >
      {children}
    </MarkdownDisplay>
  )
})
