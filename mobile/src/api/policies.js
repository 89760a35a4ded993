import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PolicyPage']>} */
export function searchPolicies(params, config) {
  return apiClient.get('/policies', { params, ...config })
}

/** @returns {Promise<Schemas['PolicyDetail']>} */
export function getPolicy({ policyId, ...params }, config) {
  return apiClient.get(`/policies/${encodeURIComponent(policyId)}`, { params, ...config })
}

/** @returns {Promise<Schemas['PolicyDetail']>} */
export function createPolicy({ zoneId, ...body }) {
  return apiClient.post('/policies', body, { params: { zoneId } })
}

/** @returns {Promise<Schemas['PolicyDetail']>} */
export function updatePolicy({ zoneId, policyId, ...body }) {
  return apiClient.put(`/policies/${encodeURIComponent(policyId)}`, body, { params: { zoneId } })
}

export function deletePolicy({ zoneId, policyId }) {
  return apiClient.delete(`/policies/${encodeURIComponent(policyId)}`, { params: { zoneId } })
}
