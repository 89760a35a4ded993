import { createPage } from '../page'

export const SAMPLE_POLICY = {
  id: '00000000-0000-4000-8000-00000000c001',
  title: 'Sample notice on retail imports',
  issuer: 'Sample Commerce Bureau',
  level: 'local',
  issuedOn: '2025-03-01',
  keywords: ['quota'],
  body: '## Scope\n\nThis notice applies to retail imports.',
  version: 1,
  createdBy: 'steward@example.com',
  updatedBy: 'steward@example.com',
  updatedAt: '2026-04-01T09:00:00+08:00',
}

function searchPolicies({ state: { policy, nextPolicyOffset } }) {
  const items = policy ? [{ ...policy, snippet: 'Sample snippet' }] : []
  return { ...createPage(items), nextOffset: nextPolicyOffset, highlightTerms: [], years: [2025] }
}

function savePolicy({ state, body }) {
  state.policy = { ...SAMPLE_POLICY, ...body }
  return state.policy
}

/** The library holds at most one policy. */
export function createState() {
  return { policy: SAMPLE_POLICY, nextPolicyOffset: null }
}

export const routes = [
  { route: 'GET /policies', handle: searchPolicies },
  { route: 'POST /policies', handle: savePolicy },
  { route: 'GET /policies/{policy_id}', handle: ({ state }) => state.policy },
  { route: 'PUT /policies/{policy_id}', handle: savePolicy },
  {
    route: 'DELETE /policies/{policy_id}',
    handle({ state }) {
      state.policy = null
    },
  },
]
