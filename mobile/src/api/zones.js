import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ZoneCreate']} body
 * @returns {Promise<Schemas['UserZone']>}
 */
export function createZone(body) {
  return apiClient.post('/zones', body)
}

/** @returns {Promise<Schemas['UserZone']>} */
export function updateZone({ zoneId, ...body }) {
  return apiClient.patch('/zones', body, { params: { zoneId } })
}

/** @returns {Promise<{currencies: Schemas['CurrencyOption'][], timeZones: Schemas['TimeZoneOption'][]}>} */
export async function getZoneOptions() {
  const [currencies, timeZones] = await Promise.all([
    apiClient.get('/zones/currencies'),
    apiClient.get('/zones/time-zones'),
  ])
  return { currencies: currencies.items, timeZones: timeZones.items }
}
