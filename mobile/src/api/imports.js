import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

// Allows a 10 MB upload on a slow connection, or a wait for another steward's commit.
const BATCH_TIMEOUT_MS = 300_000

/** @returns {Promise<Schemas['ImportPreview']>} */
export function previewImport({ zoneId, file, type, encoding, onUploadProgress }) {
  const formData = new FormData()
  formData.append('file', file.formDataValue)
  formData.append('type', type)
  if (encoding) formData.append('encoding', encoding)
  return apiClient.postForm('/imports/preview', formData, {
    params: { zoneId },
    timeout: BATCH_TIMEOUT_MS,
    onUploadProgress,
  })
}

/** @returns {Promise<Schemas['ImportBatchResponse']>} */
export function commitImportBatch({ batchId, ...params }) {
  return apiClient.post(`/imports/${encodeURIComponent(batchId)}/commit`, undefined, {
    params,
    timeout: BATCH_TIMEOUT_MS,
  })
}

export function deleteImportBatch({ batchId, ...params }) {
  return apiClient.delete(`/imports/${encodeURIComponent(batchId)}`, {
    params,
    timeout: BATCH_TIMEOUT_MS,
  })
}

/** @returns {Promise<Schemas['Page_ImportBatchResponse_']>} */
export function listImportBatches(params, config) {
  return apiClient.get('/imports', { params, ...config })
}

/** @returns {Promise<Schemas['Page_ImportRow_']>} */
export function listRejectedRows({ batchId, ...params }, config) {
  return apiClient.get(`/imports/${encodeURIComponent(batchId)}/rejected-rows`, {
    params,
    ...config,
  })
}

/** @returns {Promise<Schemas['CsvFile']>} */
export function getRejectedRowsCsv({ batchId, ...params }) {
  return apiClient.get(`/imports/${encodeURIComponent(batchId)}/rejected-rows/csv`, { params })
}

/** @returns {Promise<Schemas['CsvFile']>} */
export function getImportTemplate(params) {
  return apiClient.get('/imports/template', { params })
}
