export const NETWORK_ERROR_CODE = 'network_error'

const TIMEOUT_AXIOS_CODES = ['ECONNABORTED', 'ETIMEDOUT']

/** A failed request, in the server's error format. `status` is null without a response. */
class ApiError extends Error {
  constructor({ code, message, details = {}, status = null }) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.details = details
    this.status = status
  }
}

/** @param {import('axios').AxiosError} axiosError */
export function createApiError({ code, message, response }) {
  if (!response) {
    const isTimeout = TIMEOUT_AXIOS_CODES.includes(code)
    return new ApiError({ code: isTimeout ? 'timeout' : NETWORK_ERROR_CODE, message })
  }
  const { data, status } = response
  if (data?.code) return new ApiError({ ...data, status })
  // A response without a code comes from a proxy in front of the server.
  return new ApiError({
    code: status === 413 ? 'request_too_large' : 'internal_error',
    message,
    status,
  })
}

/** Returns the text to show for any error, in the language of `t`. */
export function getErrorMessage(error, t) {
  const details = Object.entries(error.details ?? {}).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(', ') : value,
  ])
  return t([`errors.${error.code}`, 'errors.unknown'], { replace: Object.fromEntries(details) })
}
