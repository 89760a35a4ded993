import { createPage } from '../page'

const EXCHANGE_RATE = {
  id: '9b1f6c3e-2d47-4e58-8a90-6c7d5e4f3a21',
  seriesCode: 'CNY_PER.USD',
  kind: 'economic',
  label: { en: 'Yuan per US Dollar', zh: '美元兑人民币汇率' },
  provider: { en: 'European Central Bank', zh: '欧洲中央银行' },
  licence: 'ECB reuse terms',
  lastSyncedAt: '2026-04-01T09:00:00+08:00',
  monthsCount: 2,
  firstMonth: '2026-02',
  lastMonth: '2026-03',
  isUsed: true,
  dropReason: null,
}
const IMPORTED_SERIES = {
  ...EXCHANGE_RATE,
  id: '4a8e2d71-5c09-4b36-a7f2-1e9d8c6b5a30',
  seriesCode: 'FREIGHT',
  kind: 'imported',
  label: { en: 'Freight index', zh: 'Freight index' },
  provider: null,
  licence: null,
  isUsed: false,
  dropReason: 'missingValues',
}
const POINTS = [
  { month: '2026-02', value: '7.1' },
  { month: '2026-03', value: '7.2' },
]
const LAST_RUN = {
  finishedAt: '2026-04-02T10:00:00+08:00',
  variablesUsed: 1,
  variablesDropped: 1,
}

export function createState() {
  return { externalSeries: [IMPORTED_SERIES, EXCHANGE_RATE] }
}

export const routes = [
  {
    route: 'GET /external-series',
    handle: ({ state }) => ({ ...createPage(state.externalSeries), lastRun: LAST_RUN }),
  },
  {
    route: 'GET /external-series/{series_id}',
    sample: { params: { series_id: EXCHANGE_RATE.id } },
    handle: ({ state, params }) => ({
      ...state.externalSeries.find(({ id }) => id === params.series_id),
      points: POINTS,
    }),
  },
]
