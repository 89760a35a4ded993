const DATA_RANGE = { startDate: '2026-03-01', endDate: '2026-03-31' }
const DATA_DATES = { dataRange: DATA_RANGE, latestDataDate: DATA_RANGE.endDate }
const NO_COMPARISONS = { periodOnPeriod: null, yearOnYear: null }

export function createState() {
  const monthly = {
    month: { maxBucketCount: 120, ...DATA_DATES },
    year: { maxBucketCount: 20, ...DATA_DATES },
  }
  const daily = { day: { maxBucketCount: 366, ...DATA_DATES }, ...monthly }
  return {
    historyCoverage: {
      today: '2026-04-11',
      scopes: { macro: monthly, zone: daily, newRetail: daily },
    },
    history: {
      range: DATA_RANGE,
      points: [
        {
          period: '2026-03',
          value: '3100.00',
          importValue: '3000.00',
          exportValue: '100.00',
          periodOnPeriodPercent: null,
          yearOnYearPercent: null,
          yearEarlierValue: null,
          isUnfinished: false,
          hasMonthlyTotal: false,
        },
      ],
      total: '3100.00',
      importTotal: '3000.00',
      exportTotal: '100.00',
      totalComparisons: NO_COMPARISONS,
      runningComparisons: NO_COMPARISONS,
      hasBlankValue: false,
      omitsMonthlyTotals: false,
    },
  }
}

export const routes = [
  { route: 'GET /history', handle: ({ state }) => state.history },
  { route: 'GET /history/coverage', handle: ({ state }) => state.historyCoverage },
]
