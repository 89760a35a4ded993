import { readLeadingRows } from './leadingRows'

function readText(text) {
  return readLeadingRows({ readLeadingText: async () => text })
}

test('reads the header and 20 rows', async () => {
  expect(await readText('a,b\n'.repeat(100))).toHaveLength(21)
})

test('detects a semicolon separator', async () => {
  expect(await readText('a;b;c\r\n1,5;2;3\r\n')).toEqual([
    ['a', 'b', 'c'],
    ['1,5', '2', '3'],
  ])
})

test('replaces an undecodable cell with a placeholder', async () => {
  expect(await readText('12,\uFFFDx')).toEqual([['12', '…']])
})
