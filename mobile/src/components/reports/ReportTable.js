import { ChangeBadge, Stack, Table, Text } from '@/components/common'
import { useIsTablet } from '@/hooks/useIsTablet'
import { typography } from '@/theme'
import { estimateTextWidth } from '@/utils/textWidth'

import { isChangeColumn, parseChangePercent } from './reportDocument'

const NAME_WRAP_WIDTH = 80
const MIN_COLUMN_WIDTH = 52
const COLUMN_SPACING = 11
const BADGE_PADDING = 16
const MAX_BADGE_WIDTH = 76
const MAX_PHONE_COLUMN_COUNT = 4
const VALUE_INDEX = 1
const DETAIL_INDEX = 2

function estimateCellWidth(text, columnIndex) {
  if (columnIndex > 0 && parseChangePercent(text)) {
    const badgeWidth = estimateTextWidth(text, typography.label.fontSize) + BADGE_PADDING
    return Math.min(badgeWidth, MAX_BADGE_WIDTH)
  }
  const width = estimateTextWidth(text, typography.small.fontSize)
  return columnIndex === 0 ? Math.min(width, NAME_WRAP_WIDTH) : width
}

function estimateColumnWidth({ header, rows }, columnIndex) {
  return Math.max(
    MIN_COLUMN_WIDTH,
    estimateTextWidth(header[columnIndex], typography.label.fontSize),
    ...rows.map((row) => estimateCellWidth(row[columnIndex], columnIndex)),
  )
}

function StackedCell({ value, detail }) {
  return (
    <Stack gap={0}>
      <Text variant="smallStrong" align="right" isTabular>
        {value}
      </Text>
      <Text variant="caption" align="right" isTabular>
        {detail}
      </Text>
    </Stack>
  )
}

/**
 * Columns align with those of the `sectionTables` of the same shape. On a phone, a table of five
 * columns shows the third under the second.
 */
export function ReportTable({ table, sectionTables }) {
  const { header } = table
  const alignedTables = sectionTables.filter((other) => other.header.length === header.length)
  const isStacked = !useIsTablet() && header.length > MAX_PHONE_COLUMN_COUNT
  const isStackedColumn = (columnIndex) => isStacked && columnIndex === VALUE_INDEX

  function renderCell(text, columnIndex, row) {
    if (isChangeColumn(table, columnIndex))
      return <ChangeBadge percent={parseChangePercent(text)} />
    if (isStackedColumn(columnIndex)) return <StackedCell value={text} detail={row[DETAIL_INDEX]} />
    return text
  }

  const columns = header
    .map((title, index) => ({
      key: index,
      title: isStackedColumn(index) ? `${title}\n${header[DETAIL_INDEX]}` : title,
      flex: Math.max(...alignedTables.map((other) => estimateColumnWidth(other, index))),
      isStrong: index === VALUE_INDEX,
    }))
    .filter(({ key }) => !isStacked || key !== DETAIL_INDEX)

  return (
    <Table
      columns={columns}
      rows={table.rows.map((row, index) => ({ key: index, cells: row.map(renderCell) }))}
      minWidth={columns.reduce((width, column) => width + column.flex + COLUMN_SPACING, 0)}
    />
  )
}
