import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['IngestKeyList']>} */
export function listIngestKeys(params, config) {
  return apiClient.get('/ingest-keys', { params, ...config })
}

/** @returns {Promise<Schemas['CreatedIngestKey']>} */
export function createIngestKey({ zoneId, ...body }) {
  return apiClient.post('/ingest-keys', body, { params: { zoneId } })
}

export function revokeIngestKey({ keyId, ...params }) {
  return apiClient.delete(`/ingest-keys/${encodeURIComponent(keyId)}`, { params })
}
