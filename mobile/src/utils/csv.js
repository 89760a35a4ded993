import Papa from 'papaparse'

// Matches a cell that a spreadsheet would evaluate. A plain negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/

/** Serializes `rows` as CSV. The byte order mark makes spreadsheets read the file as UTF-8. */
export function buildCsv(rows) {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })
}
