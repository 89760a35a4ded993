import { createPage } from '../page'
import { SAMPLE_ZONE } from './zones'

const FIGURE = {
  value: '110.00',
  sharePercent: '100.0',
  changePercent: '10.0',
  yearOnYearPercent: null,
}
const PERIOD_COVERAGE = {
  startDate: '2026-03-01',
  endDate: '2026-03-31',
  dayCount: 31,
  recordedDayCount: 1,
  coveredDayCount: 1,
}

const CONTENT_MD = `###### Test Zone

###### Business summary · Version 1 · 2 April 2026

# March 2026

Goods value in March 2026 was **¥110.00**, up 10.0% on February.

## Overview

| Indicator | Total | YoY | On Feb |
| --- | ---: | ---: | ---: |
| Goods value | ¥110.00 | — | ▲ 10.0% |
| Orders | 1 | — | ▼ 50.0% |

\`\`\`chart:trend
Goods value by day
\`\`\`
`

export const SAMPLE_REPORT = {
  id: '00000000-0000-4000-8000-00000000e001',
  zoneId: SAMPLE_ZONE.id,
  periodType: 'month',
  periodKey: '2026-03',
  version: 1,
  language: 'en',
  createdBy: 'steward@example.com',
  createdAt: '2026-04-02T09:00:00+08:00',
  isOwn: true,
  isProvisional: false,
  hasDataChanged: false,
  contentMd: CONTENT_MD,
  summary: {
    zoneName: 'Test Zone',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    taxRateNote: '',
    countedSources: ['customs'],
    isProvisional: false,
    coverage: {
      period: PERIOD_COVERAGE,
      previous: null,
      yearEarlier: null,
      dataThroughDate: '2026-03-05',
      hasMonthlyTotals: false,
    },
    totals: {},
    averageOrderValue: FIGURE,
    taxSharePercent: null,
    yearToDate: {},
    trend: [
      {
        ...FIGURE,
        period: '2026-03-05',
        importValue: '110.00',
        exportValue: null,
        isUnfinished: false,
      },
    ],
    categories: {
      count: 0,
      top: [],
      remainder: null,
      topContribution: null,
      hasPreviousPeriod: false,
      decliningCount: 0,
      declining: [],
    },
    ageBands: [],
    outlook: null,
  },
}

const PERIODS = {
  month: { periodKeys: ['2026-04', '2026-03'], defaultPeriodKey: '2026-03' },
  quarter: { periodKeys: ['2026-Q2', '2026-Q1'], defaultPeriodKey: '2026-Q1' },
  year: { periodKeys: ['2026', '2025'], defaultPeriodKey: '2025' },
}

/** The zone has at most one report. */
export function createState() {
  return { report: SAMPLE_REPORT }
}

export const routes = [
  { route: 'GET /reports', handle: ({ state }) => createPage(state.report ? [state.report] : []) },
  { route: 'GET /reports/periods', handle: () => PERIODS },
  { route: 'GET /reports/{report_id}', handle: ({ state }) => state.report ?? SAMPLE_REPORT },
  {
    route: 'POST /reports',
    handle({ state }) {
      state.report = SAMPLE_REPORT
      return state.report
    },
  },
  {
    route: 'DELETE /reports/{report_id}',
    handle({ state }) {
      state.report = null
    },
  },
]
