import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Card, Table } from '@/components/common'

import { readLeadingRows } from './leadingRows'

const COLUMN_WIDTH = 110

/** The file's first rows as the device reads them, shown until the server's preview arrives. */
export function LeadingRowsCard({ file }) {
  const { t } = useTranslation()
  const [lines, setLines] = useState([])

  useEffect(() => {
    // The upload of an unreadable file fails too, and reports the error.
    readLeadingRows(file).then(setLines, () => setLines([]))
  }, [file])

  const [header, ...rows] = lines
  if (rows.length === 0) return null

  const columnCount = Math.max(...lines.map((cells) => cells.length))
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    key: index,
    title: header[index],
    align: 'left',
  }))
  return (
    <Card
      isFlush
      title={t('imports.firstRows', { count: rows.length })}
      caption={t('imports.notChecked')}
    >
      <Table
        columns={columns}
        rows={rows.map((cells, key) => ({ key, cells }))}
        minWidth={columnCount * COLUMN_WIDTH}
      />
    </Card>
  )
}
