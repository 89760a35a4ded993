import { countBuckets, listPresets, resolveRange } from './ranges'

function createCoverage(startDate, endDate, latestDataDate = endDate) {
  return { today: '2026-03-31', dataRange: startDate && { startDate, endDate }, latestDataDate }
}

test.each([
  ['no data', createCoverage(), ['2025-04-01', '2026-03-31']],
  ['old data', createCoverage('2005-01-01', '2018-01-01'), ['2017-02-01', '2018-01-01']],
  ['recent data', createCoverage('2026-02-10', '2026-03-31'), ['2026-02-10', '2026-03-31']],
  [
    'a future record',
    createCoverage('2005-01-01', '2030-01-01', '2017-12-31'),
    ['2017-01-01', '2017-12-31'],
  ],
])('the latest 12 months of a scope with %s', (_, coverage, [startDate, endDate]) => {
  expect(resolveRange({ latestCount: 12 }, 'month', coverage)).toEqual({ startDate, endDate })
})

test('a month preset includes the leap day', () => {
  expect(resolveRange({ periodKey: '2024-02' }, 'day', createCoverage())).toEqual({
    startDate: '2024-02-01',
    endDate: '2024-02-29',
  })
})

test('the month before 31 March is February', () => {
  expect(listPresets('day', createCoverage()).at(-1)).toEqual({ periodKey: '2026-02' })
})

test.each(['day', 'month', 'year'])('a partly covered %s counts as a bucket', (granularity) => {
  expect(countBuckets({ startDate: '2024-12-31', endDate: '2025-01-01' }, granularity)).toBe(2)
})
