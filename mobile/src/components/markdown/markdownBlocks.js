import { parser } from 'react-native-markdown-display'

import { markdownParser } from './markdownParser'

const MAX_TABLE_ROWS_PER_BLOCK = 25

function replaceChildren(node, children) {
  return { ...node, children }
}

/** Text that was pasted without blank lines is one paragraph, however long it is. */
function splitParagraph(paragraph) {
  const lines = []
  for (const textGroup of paragraph.children.filter((node) => node.type !== 'hardbreak')) {
    lines.push(replaceChildren(textGroup, []))
    for (const node of textGroup.children) {
      if (node.type === 'softbreak') lines.push(replaceChildren(textGroup, []))
      else lines.at(-1).children.push(node)
    }
  }
  return lines.map((line) => replaceChildren(paragraph, [line]))
}

function splitList(list) {
  return list.children.map((item) => replaceChildren(list, [item]))
}

/** Each part repeats the header. */
function splitTable(table) {
  const [header, body] = table.children
  if (!body) return [table]
  const parts = []
  for (let index = 0; index < body.children.length; index += MAX_TABLE_ROWS_PER_BLOCK) {
    const rows = body.children.slice(index, index + MAX_TABLE_ROWS_PER_BLOCK)
    parts.push(replaceChildren(table, [header, replaceChildren(body, rows)]))
  }
  return parts
}

const SPLIT_FUNCTIONS = {
  paragraph: splitParagraph,
  bullet_list: splitList,
  ordered_list: splitList,
  table: splitTable,
}

/**
 * Splits a document into blocks that are small enough for a virtualized list. `isContinuation`
 * marks a block that continues the paragraph, list or table of the previous block.
 * @returns {{node: object, isContinuation: boolean}[]}
 */
export function parseMarkdownBlocks(source) {
  const topLevelNodes = parser(source, (nodes) => nodes, markdownParser)
  return topLevelNodes.flatMap((topLevelNode) => {
    const nodes = SPLIT_FUNCTIONS[topLevelNode.type]?.(topLevelNode) ?? [topLevelNode]
    return nodes.map((node, index) => ({ node, isContinuation: index > 0 }))
  })
}

export function getNodeText(node) {
  return node.content || node.children.map(getNodeText).join('')
}

export function isHeading(node) {
  return node.type.startsWith('heading')
}
