import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SeriesPage']>} */
export function listExternalSeries(params, config) {
  return apiClient.get('/external-series', { params, ...config })
}

/** @returns {Promise<Schemas['SeriesDetail']>} */
export function getExternalSeries({ seriesId, ...params }, config) {
  return apiClient.get(`/external-series/${encodeURIComponent(seriesId)}`, { params, ...config })
}
