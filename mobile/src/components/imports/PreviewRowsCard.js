import { useTranslation } from 'react-i18next'

import { Button, Card, Table } from '@/components/common'
import { useFormatter } from '@/hooks/useFormatter'

import { InvalidCell } from './InvalidCell'
import {
  describeRowErrors,
  formatCell,
  getColumnTitle,
  getInvalidColumn,
  isNumericColumn,
} from './rowText'

/** Minimum widths, in display order. A phone shows the first five columns without scrolling. */
const COLUMN_WIDTHS = {
  line: 32,
  seriesCode: 120,
  occurredAt: 94,
  month: 76,
  direction: 60,
  orderCount: 48,
  goodsValue: 82,
  value: 90,
  freightKg: 64,
  taxPaid: 68,
  scope: 84,
  source: 84,
  category: 130,
  buyerAgeBand: 88,
  recordId: 130,
  label: 180,
  provider: 140,
}
const LEFT_ALIGNED_COLUMNS = ['line', 'seriesCode', 'occurredAt', 'month', 'direction']
const DIGIT_WIDTH = 9

function getColumnWidth(column, rows) {
  if (!isNumericColumn(column)) return COLUMN_WIDTHS[column]
  const textWidths = rows.map(({ cells }) => (cells[column].length ?? 0) * DIGIT_WIDTH)
  return Math.max(COLUMN_WIDTHS[column], ...textWidths)
}

export function PreviewRowsCard({ preview, onOpenRejectedRows }) {
  const { t } = useTranslation()
  const formatter = useFormatter()

  function renderCell({ line, cells, errors }, column) {
    if (column === 'line') return line
    const isInvalid = errors.map(getInvalidColumn).includes(column)
    return isInvalid ? (
      <InvalidCell text={cells[column]} />
    ) : (
      formatCell(column, cells[column], t, formatter)
    )
  }

  const columnKeys = Object.keys(COLUMN_WIDTHS).filter(
    (key) => key === 'line' || preview.columns.includes(key),
  )
  const rows = preview.rows.map((row, index) => ({
    key: index,
    cells: Object.fromEntries(columnKeys.map((key) => [key, renderCell(row, key)])),
    error: describeRowErrors(row, t),
  }))
  const columns = columnKeys.map((key) => ({
    key,
    title: getColumnTitle(key, t),
    flex: getColumnWidth(key, rows),
    align: LEFT_ALIGNED_COLUMNS.includes(key) ? 'left' : 'right',
  }))

  return (
    <Card
      isFlush
      title={t('imports.firstRows', { count: rows.length })}
      action={
        preview.rowsRejected > 0 && (
          <Button
            variant="text"
            label={t('imports.allRejectedRows')}
            onPress={onOpenRejectedRows}
          />
        )
      }
    >
      <Table
        columns={columns}
        rows={rows}
        minWidth={columns.reduce((width, { flex }) => width + flex, 0)}
      />
    </Card>
  )
}
