import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ForecastResponse']>} */
export function getForecast(params, config) {
  return apiClient.get('/forecast', { params, ...config })
}

/** @returns {Promise<Schemas['ForecastRunResponse']>} */
export function createForecastRun({ zoneId, ...body }) {
  return apiClient.post('/forecast/runs', body, { params: { zoneId } })
}
