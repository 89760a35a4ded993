import { createPage } from '../page'

const SAMPLE_MEMBER = {
  id: '00000000-0000-4000-8000-00000000d001',
  userId: null,
  email: 'invited@example.com',
  role: 'operator',
  status: 'invited',
}

function updateMember(state, changes) {
  return Object.assign(state.member, changes)
}

/** The list holds one member. */
export function createState() {
  return { member: { ...SAMPLE_MEMBER } }
}

export const routes = [
  { route: 'GET /members', handle: ({ state }) => createPage([state.member]) },
  {
    route: 'POST /members',
    handle: ({ state, body }) => updateMember(state, { ...body, status: 'invited' }),
  },
  { route: 'POST /members/{member_id}/resend', handle() {} },
  { route: 'PATCH /members/{member_id}', handle: ({ state, body }) => updateMember(state, body) },
  {
    route: 'DELETE /members/{member_id}',
    handle({ state }) {
      updateMember(state, { status: 'removed' })
    },
  },
]
