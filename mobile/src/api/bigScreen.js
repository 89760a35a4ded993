import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BigScreenSummary']>} */
export function getBigScreenSummary(params, config) {
  return apiClient.get('/big-screen', { params, ...config })
}
