import { createPage } from '../page'

const BATCH = {
  id: '0c7d1a52-6b1f-4a86-9d0e-3f5b8c2e7a41',
  type: 'trade',
  status: 'committed',
  fileName: 'customs.csv',
  ingestDate: null,
  rowsOk: 1,
  rowsRejected: 1,
  startDate: '2026-04-10',
  endDate: '2026-04-10',
  createdBy: 'steward@example.com',
  createdAt: '2026-04-11T09:00:00+08:00',
}
const VALID_ROW = { line: 2, cells: { occurredAt: '2026-04-10', goodsValue: '612.40' }, errors: [] }
const REJECTED_ROW = {
  line: 3,
  cells: { occurredAt: '2026-04-09', goodsValue: '-240' },
  errors: [{ cause: 'negative_number', column: 'goodsValue' }],
}
const CSV_FILE = { fileName: 'trade.csv', content: '\uFEFFoccurredAt,goodsValue\r\n' }

export function createState() {
  return {
    importBatches: [],
    importPreview: {
      ...BATCH,
      status: 'previewed',
      encoding: 'utf-8',
      columns: ['occurredAt', 'goodsValue'],
      rows: [VALID_ROW, REJECTED_ROW],
      totals: { orderCount: '3', goodsValue: '612.40', freightKg: '2.5', taxPaid: '55.73' },
      seriesCount: null,
      newCategories: [],
      newCategoryCount: 0,
      futureRowCount: 0,
      overlaps: [],
    },
  }
}

export const routes = [
  { route: 'GET /imports', handle: ({ state }) => createPage(state.importBatches) },
  { route: 'GET /imports/template', handle: () => CSV_FILE },
  { route: 'POST /imports/preview', handle: ({ state }) => state.importPreview },
  {
    route: 'POST /imports/{batch_id}/commit',
    handle({ state }) {
      state.importBatches = [BATCH]
      return BATCH
    },
  },
  {
    route: 'DELETE /imports/{batch_id}',
    handle({ state }) {
      state.importBatches = [{ ...BATCH, status: 'deleted' }]
    },
  },
  { route: 'GET /imports/{batch_id}/rejected-rows', handle: () => createPage([REJECTED_ROW]) },
  { route: 'GET /imports/{batch_id}/rejected-rows/csv', handle: () => CSV_FILE },
]
