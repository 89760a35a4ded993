import { markdownParser } from '@/components/markdown/markdownParser'
import { MISSING_VALUE_TEXT } from '@/utils/numberFormat'

/**
 * @typedef {{type: 'prose' | 'list' | 'warning', markdown: string, text: string}
 *   | {type: 'table', header: string[], rows: string[][]}
 *   | {type: 'chart', name: string, caption: string}} ReportBlock
 * @typedef {{level: number, title: string, blocks: ReportBlock[]}} ReportSection
 */

const CHART_MARKER_PREFIX = 'chart:'
const LABEL_LEVEL = 6
const TEXT_BLOCK_TYPES = { blockquote_open: 'warning', bullet_list_open: 'list' }
const CHANGE_PATTERN = /^([▲▼→]) ([\d,.]+)%$/

/** Splits `tokens` into lists that each start at a token for which `isStart` is true. */
function splitTokens(tokens, isStart) {
  const groups = []
  for (const token of tokens) {
    if (isStart(token)) groups.push([])
    groups.at(-1)?.push(token)
  }
  return groups
}

function listInlineTexts(tokens) {
  return tokens
    .filter((token) => token.type === 'inline')
    .map((token) => token.children.map((child) => child.content).join(''))
}

function parseBlock(tokens, lines) {
  const [{ type, info, content, map: lineRange }] = tokens
  if (type === 'table_open') {
    const rowTokens = splitTokens(tokens, (token) => token.type === 'tr_open')
    const [header, ...rows] = rowTokens.map(listInlineTexts)
    return { type: 'table', header, rows }
  }
  if (type === 'fence') {
    return { type: 'chart', name: info.slice(CHART_MARKER_PREFIX.length), caption: content.trim() }
  }
  const text = listInlineTexts(tokens).join('\n')
  const markdown = lines.slice(...lineRange).join('\n')
  return { type: TEXT_BLOCK_TYPES[type] ?? 'prose', markdown, text }
}

/**
 * Splits a report's Markdown at its headings, for the preview and the PDF. The first section has
 * the report's title, and `labels` are the lines above it.
 * @returns {{labels: string[], sections: ReportSection[]}}
 */
export function parseReportDocument(contentMd) {
  const lines = contentMd.split('\n')
  const isBlockStart = (token) => token.level === 0 && token.nesting >= 0
  const sections = []
  for (const tokens of splitTokens(markdownParser.parse(contentMd, {}), isBlockStart)) {
    const [{ type, markup }] = tokens
    if (type === 'heading_open') {
      sections.push({ level: markup.length, title: listInlineTexts(tokens)[0], blocks: [] })
    } else {
      sections.at(-1).blocks.push(parseBlock(tokens, lines))
    }
  }
  return {
    labels: sections.filter(({ level }) => level === LABEL_LEVEL).map(({ title }) => title),
    sections: sections.filter(({ level }) => level !== LABEL_LEVEL),
  }
}

/** Returns the signed percentage of a cell such as `▼ 2.8%`, or null for any other text. */
export function parseChangePercent(cellText) {
  const match = CHANGE_PATTERN.exec(cellText)
  return match && `${match[1] === '▼' ? '-' : ''}${match[2].replaceAll(',', '')}`
}

/** The first two columns of a table are always its names and values. */
export function isChangeColumn({ rows }, columnIndex) {
  const isChange = (text) => text === MISSING_VALUE_TEXT || CHANGE_PATTERN.test(text)
  return columnIndex > 1 && rows.every((row) => isChange(row[columnIndex]))
}
