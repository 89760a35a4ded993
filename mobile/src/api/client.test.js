import { AxiosError } from 'axios'

import { i18n } from '@/locales'
import { endSession, getTokens, startSession } from '@/stores/sessionStore'
import { createStandInApi } from '@dev/stand-in'

import { getProfile } from './auth'
import { configureClients } from './client'
import { getErrorMessage } from './errors'

function connectClient() {
  const api = createStandInApi()
  const adapter = jest.fn(api.adapter)
  const onNetworkError = jest.fn()
  configureClients({ adapter, onNetworkError })
  startSession(api.state)
  const countRequests = (url) => adapter.mock.calls.filter(([config]) => config.url === url).length
  return { api, adapter, onNetworkError, countRequests }
}

beforeEach(() => jest.useFakeTimers())

test('four requests that get 401 together cause one refresh and four successful retries', async () => {
  const { api, countRequests } = connectClient()
  api.expireAccessToken()

  const profiles = await Promise.all([getProfile(), getProfile(), getProfile(), getProfile()])

  expect(profiles).toEqual(Array(4).fill(api.state.profile))
  expect(countRequests('/auth/refresh')).toBe(1)
})

test('a 401 that arrives after the refresh is retried without another refresh', async () => {
  const { api, countRequests } = connectClient()
  api.expireAccessToken()
  api.delay('GET /auth/me', 5000)
  const slowRequest = getProfile()
  await jest.advanceTimersByTimeAsync(1)
  api.restore('GET /auth/me')
  await getProfile()

  await jest.advanceTimersByTimeAsync(5000)

  expect(await slowRequest).toEqual(api.state.profile)
  expect(countRequests('/auth/refresh')).toBe(1)
})

test('a request is retried only once', async () => {
  const { api, countRequests } = connectClient()
  api.refuse('GET /auth/me', { status: 401, code: 'unauthenticated' })

  await expect(getProfile()).rejects.toMatchObject({ status: 401 })

  expect(countRequests('/auth/me')).toBe(2)
})

test.each([
  [401, 'unauthenticated', false],
  [403, 'membership_removed', false],
  [403, undefined, true],
  [503, 'database_unavailable', true],
])(
  'after a refresh with status %i and code %s, being signed in is %s',
  async (status, code, isSignedIn) => {
    const { api } = connectClient()
    api.expireAccessToken()
    api.refuse('POST /auth/refresh', { status, code })

    await expect(getProfile()).rejects.toMatchObject({ status })

    expect(getTokens() !== null).toBe(isSignedIn)
  },
)

test('a refresh that completes after sign-out does not restore the session', async () => {
  const { api } = connectClient()
  api.expireAccessToken()
  api.delay('POST /auth/refresh', 1000)
  const request = Promise.allSettled([getProfile()])
  await jest.advanceTimersByTimeAsync(1)

  endSession()
  await jest.advanceTimersByTimeAsync(1000)
  await request

  expect(getTokens()).toBeNull()
})

test('a slow response is rejected with the timeout code', async () => {
  const { api } = connectClient()
  api.delay('GET /auth/me', 9000)

  const result = getProfile({ timeout: 8000 }).catch((error) => error)
  await jest.advanceTimersByTimeAsync(8000)

  expect(await result).toMatchObject({ code: 'timeout', status: null })
})

test('a network error starts a reachability check', async () => {
  const { api, onNetworkError } = connectClient()
  api.fail('GET /auth/me')

  await expect(getProfile()).rejects.toMatchObject({ code: 'network_error' })

  expect(onNetworkError).toHaveBeenCalledTimes(1)
})

test.each([
  [413, 'request_too_large'],
  [502, 'internal_error'],
])('an HTML response of a proxy with status %i has the code %s', async (status, code) => {
  const { adapter } = connectClient()
  adapter.mockRejectedValue(
    new AxiosError('Failed', undefined, {}, null, { status, data: '<html>' }),
  )

  await expect(getProfile()).rejects.toMatchObject({ code, status })
})

test('an error without a known code has a general message', () => {
  expect(getErrorMessage(new TypeError('x is undefined'), i18n.t)).toBe(
    'Something went wrong. Try again.',
  )
})
