import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ReportMetadata_']>} */
export function listReports(params, config) {
  return apiClient.get('/reports', { params, ...config })
}

/** @returns {Promise<Schemas['ReportPeriodsResponse']>} */
export function listReportPeriods(params, config) {
  return apiClient.get('/reports/periods', { params, ...config })
}

/** @returns {Promise<Schemas['ReportResponse']>} */
export function getReport({ reportId, ...params }, config) {
  return apiClient.get(`/reports/${encodeURIComponent(reportId)}`, { params, ...config })
}

/** @returns {Promise<Schemas['ReportResponse']>} */
export function createReport({ zoneId, ...body }) {
  return apiClient.post('/reports', body, { params: { zoneId } })
}

export function deleteReport({ reportId, ...params }) {
  return apiClient.delete(`/reports/${encodeURIComponent(reportId)}`, { params })
}
