import { i18n } from '@/locales'
import { createFormatter } from '@/utils/formatter'
import { readOpenApiDocument } from '@dev/testing/sourceFiles'

import { formatCell } from './rowText'

const formatter = createFormatter({ language: 'en', currency: 'CNY' })

test.each([
  ['occurredAt', '2026-03-01T23:05:00+08:00', '2026-03-01 23:05:00'],
  ['occurredAt', '2026-03-01', '2026-03-01'],
  ['goodsValue', '12345.600', '12,345.600'],
  ['buyerAgeBand', '55+', '55 and over'],
  ['taxPaid', '', '—'],
])('formats %s %j as %s', (column, value, expected) => {
  expect(formatCell(column, value, i18n.t, formatter)).toBe(expected)
})

test('every rejection cause of the server has a translation', () => {
  const causes = readOpenApiDocument().components.schemas.Cause.enum

  expect(causes.filter((cause) => !i18n.exists(`imports.causes.${cause}`))).toEqual([])
})
