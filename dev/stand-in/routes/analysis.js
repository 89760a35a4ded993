const DIMENSION_VALUES = { category: 'Toys', ageBand: '25-34', time: '2026-04-01' }

const SAMPLE_ITEM = {
  rank: 1,
  value: '1000.00',
  sharePercent: '100.0',
  comparedValue: '1000.00',
  earlierValue: '1000.00',
  changePercent: '0.0',
  yearOnYearPercent: null,
  isUnfinished: false,
  hasMonthlyTotal: false,
}

export function createState() {
  return {
    analysis: {
      periodKey: '2026-04',
      periodType: 'month',
      periodKeys: ['2026-04', '2026-03'],
      previousPeriodKey: '2026-03',
      isRunning: true,
      metric: 'goodsValue',
      total: '1000.00',
      previous: {
        currentRange: { startDate: '2026-04-01', endDate: '2026-04-10' },
        earlierRange: { startDate: '2026-03-01', endDate: '2026-03-10' },
        currentValue: '1000.00',
        earlierValue: '1000.00',
        changePercent: '0.0',
      },
      yearEarlier: null,
      dayCount: 30,
      recordedDayCount: 10,
      excludesMonthlyTotals: false,
      decliningCategories: [],
    },
  }
}

export const routes = [
  {
    route: 'GET /analysis',
    handle: ({ state, query: { dimension = 'category' } }) => ({
      ...state.analysis,
      dimension,
      items: [{ ...SAMPLE_ITEM, dimensionValue: DIMENSION_VALUES[dimension] }],
    }),
  },
]
