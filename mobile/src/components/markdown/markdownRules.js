import { StyleSheet, Text } from 'react-native'
import { renderRules } from 'react-native-markdown-display'

import { Highlighted } from './Highlighted'
import { isHeading } from './markdownBlocks'
import { TableScroller } from './TableScroller'

function renderText(node, children, parents, nodeStyles, inheritedStyle) {
  return (
    <Text key={node.key} style={[inheritedStyle, nodeStyles[node.type]]}>
      <Highlighted text={node.content} />
    </Text>
  )
}

function renderTextGroup(node, children, [parent]) {
  return (
    <Text
      key={node.key}
      selectable
      role={isHeading(parent) ? 'heading' : undefined}
      style={styles.textGroup}
    >
      {children}
    </Text>
  )
}

/** The default rule would replace the numbers of a list that is nested in a bullet list. */
function renderListItem(node, children, [list], nodeStyles, inheritedStyle) {
  return renderRules.list_item(node, children, [list], nodeStyles, inheritedStyle)
}

function renderTable(node, children, parents, nodeStyles) {
  const [headerRow] = node.children[0].children
  return (
    <TableScroller key={node.key} columnCount={headerRow.children.length}>
      {renderRules.table(node, children, parents, nodeStyles)}
    </TableScroller>
  )
}

export const markdownRules = {
  text: renderText,
  code_inline: renderText,
  textgroup: renderTextGroup,
  list_item: renderListItem,
  table: renderTable,
}

const styles = StyleSheet.create({
  textGroup: { flexShrink: 1 },
})
