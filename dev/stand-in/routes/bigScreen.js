import { createDaySummary } from './live'

export function createState() {
  const values = { value: '2400.00', importValue: '1800.00', exportValue: '600.00' }
  return {
    bigScreen: {
      ...createDaySummary(),
      trendRange: { startDate: '2026-04-10', endDate: '2026-04-11' },
      trend: [
        { period: '2026-04-10', ...values, isUnfinished: false },
        { period: '2026-04-11', ...values, isUnfinished: true },
      ],
      topCategories: [
        { category: 'Beauty', value: '3600.00', sharePercent: '75.0' },
        { category: 'Toys', value: '1200.00', sharePercent: '25.0' },
      ],
    },
  }
}

export const routes = [{ route: 'GET /big-screen', handle: ({ state }) => state.bigScreen }]
