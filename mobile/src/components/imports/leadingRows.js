import { parse } from 'papaparse'

const PREVIEW_ROW_COUNT = 20
const MAX_COLUMN_COUNT = 12
const LEADING_BYTE_COUNT = 64 * 1024
// The replacement character marks bytes that are not UTF-8. NUL occurs in UTF-16 and binary files.
const UNDECODABLE_CHARACTERS = ['\uFFFD', '\0']

function maskUndecodableCell(cell) {
  return UNDECODABLE_CHARACTERS.some((character) => cell.includes(character)) ? '…' : cell
}

/** Returns the file's first line and the 20 after it, as arrays of cells, without validation. */
export async function readLeadingRows(file) {
  const text = await file.readLeadingText(LEADING_BYTE_COUNT)
  const { data } = parse(text.trimEnd(), { preview: 1 + PREVIEW_ROW_COUNT })
  return data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(maskUndecodableCell))
}
