import { createFormatter } from './formatter'

const english = createFormatter({ language: 'en', currency: 'CNY' })
const chinese = createFormatter({ language: 'zh', currency: 'CNY' })

describe('rounding', () => {
  test.each([
    ['1.365', '¥1.37'],
    ['1.005', '¥1.01'],
    ['1.3649999999999999999', '¥1.36'],
    ['999.995', '¥1,000.00'],
    ['9007199254740993.01', '¥9,007,199,254,740,993.01'],
  ])('shows the exact amount %s as %s', (value, expected) => {
    expect(english.formatExactMetric('goodsValue', value)).toBe(expected)
  })

  test('rounds every amount from 0.000 to 9.999 as integer arithmetic does', () => {
    for (let thousandths = 0; thousandths < 10_000; thousandths += 1) {
      const expectedCents = Math.floor((thousandths + 5) / 10)
      expect(english.formatNumber(`${thousandths}e-3`, 2)).toBe((expectedCents / 100).toFixed(2))
    }
  })

  test('omits the sign of a negative number that rounds to zero', () => {
    expect(english.formatPercent('-0.04')).toBe('0.0%')
  })

  test('groups the integer digits only', () => {
    expect(english.formatNumber('-1234.56789')).toBe('-1,234.56789')
  })
})

describe('compact numbers', () => {
  test.each([
    ['0.00', '0', '0'],
    ['1.365', '1.37', '1.37'],
    ['11482', '11,482', '11,482'],
    ['99999.5', '100K', '10万'],
    ['999500', '1.00M', '99.95万'],
    ['2335000', '2.34M', '233.5万'],
    ['99999999', '100M', '1亿'],
    ['212503801', '213M', '2.13亿'],
    ['1320000000', '1.32B', '13.2亿'],
    ['999999999999', '1.00T', '1万亿'],
    ['-652400', '-652K', '-65.24万'],
  ])('shows %s as %s and %s', (value, expectedEnglish, expectedChinese) => {
    expect(english.formatCompactNumber(value)).toBe(expectedEnglish)
    expect(chinese.formatCompactNumber(value)).toBe(expectedChinese)
  })
})

describe('metrics', () => {
  test.each([
    ['goodsValue', '2334120.50', '¥2.33M'],
    ['orderCount', '11482', '11,482'],
    ['freightKg', '14906.250', '14,906 kg'],
    ['taxPaid', '0.00', '¥0'],
    ['goodsValue', null, '—'],
  ])('shows %s of %s as %s', (metric, value, expected) => {
    expect(english.formatMetric(metric, value)).toBe(expected)
  })

  test('uses the code of a currency that has no symbol', () => {
    const formatter = createFormatter({ language: 'en', currency: 'SGD' })
    expect(formatter.formatMetric('goodsValue', '12.5')).toBe('SGD 12.50')
  })
})

describe('table columns', () => {
  const formatColumn = (formatter, metric, values) => {
    const { unitLabel, formatValue } = formatter.createColumnFormat(metric, values)
    return [unitLabel, ...values.map(formatValue)]
  }

  test('uses one unit for all values', () => {
    const values = ['127045000', '880000', null]
    expect(formatColumn(english, 'goodsValue', values)).toEqual([
      '¥ million',
      '127.05',
      '0.88',
      '—',
    ])
    expect(formatColumn(chinese, 'goodsValue', values)).toEqual(['万元', '12,704.50', '88.00', '—'])
  })

  test('does not show a small value as zero', () => {
    expect(formatColumn(english, 'orderCount', ['5000000', '3'])).toEqual([
      'thousand orders',
      '5,000.00',
      '<0.01',
    ])
  })
})

describe('dates', () => {
  test.each([
    ['2026-03-01', '1 Mar 2026', '2026年3月1日'],
    ['2026-03', 'Mar 2026', '2026年3月'],
    ['2026-Q4', '2026 Q4', '2026年第四季度'],
    ['2026', '2026', '2026年'],
  ])('shows the period %s as %s and %s', (periodKey, expectedEnglish, expectedChinese) => {
    expect(english.formatPeriod(periodKey)).toBe(expectedEnglish)
    expect(chinese.formatPeriod(periodKey)).toBe(expectedChinese)
  })

  test.each([
    ['2026-04-01', '2026-04-10', '1 – 10 Apr 2026', '2026年4月1日 – 10日'],
    ['2026-03-01', '2026-04-10', '1 Mar – 10 Apr 2026', '2026年3月1日 – 4月10日'],
    ['2025-12', '2026-01', 'Dec 2025 – Jan 2026', '2025年12月 – 2026年1月'],
    ['2026-04-01', '2026-04-01', '1 Apr 2026', '2026年4月1日'],
  ])('shows the range from %s to %s', (start, end, expectedEnglish, expectedChinese) => {
    expect(english.formatPeriodRange(start, end)).toBe(expectedEnglish)
    expect(chinese.formatPeriodRange(start, end)).toBe(expectedChinese)
  })

  test.each(['+14:00', '-11:00'])('does not convert a timestamp with offset %s', (offset) => {
    expect(english.formatDateTime(`2025-04-01T00:05:09${offset}`)).toBe('1 Apr 2025 00:05')
  })
})
