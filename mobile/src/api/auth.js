import { anonymousClient, apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Tokens']>} */
export function verifyPassword({ email, password }) {
  return anonymousClient.post('/auth/login', { email, password })
}

export function requestCode({ email, language }) {
  return anonymousClient.post('/auth/code/request', { email, language })
}

/** @returns {Promise<Schemas['Tokens']>} */
export function verifyCode({ email, code }) {
  return anonymousClient.post('/auth/code/verify', { email, code })
}

export function revokeRefreshToken(refreshToken) {
  return anonymousClient.post('/auth/logout', { refreshToken })
}

/** @returns {Promise<Schemas['Profile']>} */
export function getProfile(config) {
  return apiClient.get('/auth/me', config)
}

/**
 * Reads the profile with a token that is not in the session yet.
 * @returns {Promise<Schemas['Profile']>}
 */
export function getProfileForToken(accessToken) {
  return anonymousClient.get('/auth/me', { headers: { Authorization: `Bearer ${accessToken}` } })
}

/** @returns {Promise<Schemas['Tokens']>} New tokens. The server revokes all earlier ones. */
export function updatePassword({ currentPassword, newPassword }) {
  return apiClient.put('/auth/password', { currentPassword, newPassword })
}
