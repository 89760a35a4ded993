import { assert, array, constantFrom, integer, property, record } from 'fast-check'

import { selectQueriesWithinLimit } from './offlineCache'
import { buildZoneQueryKey } from './queryKeys'

function createQuery({ name, dataUpdatedAt, characterCount = 1000 }) {
  return {
    queryKey: [...buildZoneQueryKey('user', 'zone'), name],
    state: { dataUpdatedAt, data: '税'.repeat(characterCount) },
  }
}

test('the selected queries never exceed the limit in UTF-8 bytes', () => {
  const queryFields = record({
    name: constantFrom('live', 'history', 'policy'),
    dataUpdatedAt: integer({ min: 1, max: 50 }),
    characterCount: integer({ min: 0, max: 4000 }),
  })

  assert(
    property(array(queryFields.map(createQuery)), (queries) => {
      const json = selectQueriesWithinLimit(queries, 10_000).map((query) => JSON.stringify(query))
      expect(Buffer.byteLength(json.join(''))).toBeLessThanOrEqual(10_000)
    }),
    { seed: 1 },
  )
})

test('newer queries of one kind do not evict the only query of another', () => {
  const live = createQuery({ name: 'live', dataUpdatedAt: 1 })
  const policies = [2, 3, 4].map((dataUpdatedAt) => createQuery({ name: 'policy', dataUpdatedAt }))

  expect(selectQueriesWithinLimit([live, ...policies], 10_000)).toEqual([
    policies[2],
    live,
    policies[1],
  ])
})

test('an oversized query is skipped without affecting the others', () => {
  const live = createQuery({ name: 'live', dataUpdatedAt: 1 })
  const policy = createQuery({ name: 'policy', dataUpdatedAt: 2, characterCount: 5000 })

  expect(selectQueriesWithinLimit([live, policy], 10_000)).toEqual([live])
})
