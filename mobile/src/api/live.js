import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LiveSummary']>} */
export function getLiveSummary(params, config) {
  return apiClient.get('/live', { params, ...config })
}
