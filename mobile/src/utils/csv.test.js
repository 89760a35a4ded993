import { buildCsv } from './csv'

const serializeCell = (cell) => buildCsv([[cell]]).slice(1)

test('starts with a byte order mark', () => {
  expect(buildCsv([['奶粉', '12.50']])).toBe('\uFEFF奶粉,12.50')
})

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1', '-1\n=1'])(
  'keeps the formula %j as text',
  (formula) => {
    expect(serializeCell(formula)).toBe(`"'${formula}"`)
  },
)

test('keeps a negative number as a number', () => {
  expect(serializeCell('-23.5')).toBe('-23.5')
})

test('writes a missing value as an empty cell', () => {
  expect(buildCsv([['a', null, '0']])).toBe('\uFEFFa,,0')
})
