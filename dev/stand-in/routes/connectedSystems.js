const INGEST_KEY = {
  id: '5e2b9f04-81c3-4d7a-b6f1-9a0c4d3e2b17',
  name: 'Clearance system',
  source: 'customs',
  keyPrefix: 'tp_test',
  createdBy: 'steward@example.com',
  createdAt: '2026-04-01T09:00:00+08:00',
  lastUsedAt: null,
}

export function createState() {
  return { ingestKeys: [] }
}

export const routes = [
  { route: 'GET /ingest-keys', handle: ({ state }) => ({ items: state.ingestKeys }) },
  {
    route: 'POST /ingest-keys',
    handle({ state, body }) {
      state.ingestKeys = [{ ...INGEST_KEY, ...body }]
      return { ...state.ingestKeys[0], key: 'tp_test_key' }
    },
  },
  {
    route: 'DELETE /ingest-keys/{key_id}',
    handle({ state }) {
      state.ingestKeys = []
    },
  },
]
