import { METRICS } from '@/utils/dimensions'
import { MISSING_VALUE_TEXT } from '@/utils/numberFormat'

const TERM_GROUPS = {
  direction: 'direction',
  source: 'source',
  scope: 'scope',
  buyerAgeBand: 'ageBand',
}

export function isNumericColumn(column) {
  return METRICS.includes(column) || column === 'value'
}

export function getColumnTitle(column, t) {
  return t(METRICS.includes(column) ? `terms.metric.${column}` : `imports.columns.${column}`)
}

/** Formats a cell that the server has normalized. A number keeps all of its fraction digits. */
export function formatCell(column, value, t, formatter) {
  if (!value) return MISSING_VALUE_TEXT
  if (column === 'occurredAt') return value.slice(0, 19).replace('T', ' ')
  if (column in TERM_GROUPS) return t(`terms.${TERM_GROUPS[column]}.${value}`)
  return isNumericColumn(column)
    ? formatter.formatNumber(value, value.split('.')[1]?.length)
    : value
}

/** Returns the column whose cell is invalid, or null if the error concerns the whole row. */
export function getInvalidColumn({ cause, column }) {
  return cause.startsWith('duplicate_') ? null : column
}

/** Returns the cause of a rejection, followed by the line or file that a duplicate repeats. */
export function describeCause({ cause, conflictingLine, conflictingFileName }, t) {
  const causeText = t(`imports.causes.${cause}`)
  if (conflictingLine) return t('imports.conflictWithLine', { causeText, line: conflictingLine })
  if (conflictingFileName)
    return t('imports.conflictWithFile', { causeText, fileName: conflictingFileName })
  return causeText
}

/** Returns one text line for each error of `row`, with the line number, column and cause. */
export function describeRowErrors({ line, errors }, t) {
  const descriptions = errors.map((error) => {
    const causeText = describeCause(error, t)
    const column = getInvalidColumn(error)
    return column
      ? t('imports.cellError', { line, column: getColumnTitle(column, t), causeText })
      : t('imports.rowError', { line, causeText })
  })
  return descriptions.join('\n')
}
