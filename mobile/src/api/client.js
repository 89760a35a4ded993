import { create } from 'axios'

import { endSession, getTokens, setTokens } from '@/stores/sessionStore'

import { createApiError, NETWORK_ERROR_CODE } from './errors'

const DEFAULT_TIMEOUT_MS = 20_000

/** Sends no access token. Resolves to the response body and rejects with an `ApiError`. */
export const anonymousClient = create({ timeout: DEFAULT_TIMEOUT_MS })

/** As `anonymousClient`, but sends the access token and refreshes it when it has expired. */
export const apiClient = create({ timeout: DEFAULT_TIMEOUT_MS })

let handleNetworkError = null
let pendingRefresh = null

export function configureClients({ baseUrl, adapter, onNetworkError }) {
  for (const client of [anonymousClient, apiClient]) {
    client.defaults.baseURL = baseUrl
    client.defaults.adapter = adapter
  }
  handleNetworkError = onNetworkError
  pendingRefresh = null
}

/** Replaces the session's tokens. Concurrent callers share one request. */
export function refreshTokens() {
  pendingRefresh ??= requestNewTokens(getTokens()).finally(() => {
    pendingRefresh = null
  })
  return pendingRefresh
}

async function requestNewTokens({ refreshToken }) {
  const isSameSession = () => getTokens()?.refreshToken === refreshToken
  try {
    const tokens = await anonymousClient.post('/auth/refresh', { refreshToken })
    if (isSameSession()) setTokens(tokens)
  } catch (error) {
    // Only the server's refusal ends the session. After any other failure the token is still valid.
    const isRefused = ['unauthenticated', 'membership_removed'].includes(error.code)
    if (isRefused && isSameSession()) endSession(error)
    throw error
  }
}

function getAuthorizationHeader() {
  const tokens = getTokens()
  return tokens && `Bearer ${tokens.accessToken}`
}

function addAuthorizationHeader(config) {
  config.headers.Authorization = getAuthorizationHeader()
  return config
}

function getResponseBody(response) {
  return response.data
}

function throwApiError(axiosError) {
  const error = createApiError(axiosError)
  if (error.code === NETWORK_ERROR_CODE && !axiosError.config?.signal?.aborted) handleNetworkError()
  throw error
}

async function retryAfterRefresh(axiosError) {
  const { config, response } = axiosError
  if (response?.status !== 401 || config.isRetry || !getTokens()) throwApiError(axiosError)
  // Another request may have refreshed the token since this one was sent.
  if (config.headers.Authorization === getAuthorizationHeader()) await refreshTokens()
  return apiClient.request({ ...config, isRetry: true })
}

anonymousClient.interceptors.response.use(getResponseBody, throwApiError)
apiClient.interceptors.request.use(addAuthorizationHeader)
apiClient.interceptors.response.use(getResponseBody, retryAfterRefresh)
