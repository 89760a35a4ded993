import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AnalysisResponse']>} */
export function getAnalysis(params, config) {
  return apiClient.get('/analysis', { params, ...config })
}
