import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['HistoryResponse']>} */
export function getHistory(params, config) {
  return apiClient.get('/history', { params, ...config })
}

/** @returns {Promise<Schemas['HistoryCoverage']>} */
export function getHistoryCoverage(params, config) {
  return apiClient.get('/history/coverage', { params, ...config })
}
