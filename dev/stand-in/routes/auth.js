import { SAMPLE_ZONE } from './zones'

const SAMPLE_USER_ID = '00000000-0000-4000-8000-00000000b001'

export function createState({ role }) {
  return {
    tokens: { accessToken: 'access-token', refreshToken: 'refresh-token' },
    profile: {
      id: SAMPLE_USER_ID,
      email: `${role}@example.com`,
      hasPassword: true,
      canCreateZone: role === 'steward',
      zones: [{ ...SAMPLE_ZONE, role }],
    },
  }
}

export const routes = [
  { route: 'POST /auth/login', handle: ({ state }) => state.tokens },
  { route: 'POST /auth/code/request', handle() {} },
  { route: 'POST /auth/code/verify', handle: ({ state }) => state.tokens },
  { route: 'POST /auth/refresh', handle: ({ state }) => state.tokens },
  { route: 'POST /auth/logout', handle() {} },
  { route: 'GET /auth/me', handle: ({ state }) => state.profile },
  {
    route: 'PUT /auth/password',
    handle({ state }) {
      state.profile.hasPassword = true
      return state.tokens
    },
  },
]
