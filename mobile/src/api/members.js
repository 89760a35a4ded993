import { apiClient } from './client'

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ZoneMember_']>} */
export function listMembers(params, config) {
  return apiClient.get('/members', { params, ...config })
}

/** @returns {Promise<Schemas['ZoneMember']>} */
export function inviteMember({ zoneId, ...body }) {
  return apiClient.post('/members', body, { params: { zoneId } })
}

export function resendInvitation({ zoneId, memberId, language }) {
  return apiClient.post(
    `/members/${encodeURIComponent(memberId)}/resend`,
    { language },
    { params: { zoneId } },
  )
}

/** @returns {Promise<Schemas['ZoneMember']>} */
export function changeMemberRole({ zoneId, memberId, role }) {
  return apiClient.patch(
    `/members/${encodeURIComponent(memberId)}`,
    { role },
    { params: { zoneId } },
  )
}

export function removeMember({ zoneId, memberId }) {
  return apiClient.delete(`/members/${encodeURIComponent(memberId)}`, { params: { zoneId } })
}
