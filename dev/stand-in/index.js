import { AxiosError } from 'axios'

import { createState, matchRoute } from './features'

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

function createStatusError(config, { status, code, details = {} }) {
  const data = { code, message: `The stand-in API responded with ${code}.`, details }
  return new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, null, {
    status,
    data,
    headers: {},
    config,
  })
}

/** Returns `{route, query, body}` for an axios request configuration. */
export function parseRequest({ method, url, params, data }) {
  return {
    route: `${method.toUpperCase()} ${url}`,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
  }
}

/**
 * An in-memory API behind an axios adapter. It serves `state` and has none of the server's rules.
 * Each switch takes a route as written in `routes/`, and lasts until `restore`.
 */
export function createStandInApi({ role = 'steward' } = {}) {
  const state = createState({ role })
  const faults = new Map()

  async function applyFault({ delayMs, isFailing, refusal }, config) {
    if (delayMs) await sleep(Math.min(delayMs, config.timeout))
    if (delayMs > config.timeout) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config)
    if (isFailing) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    if (refusal) throw createStatusError(config, refusal)
  }

  async function adapter(config) {
    const { route, query, body } = parseRequest(config)
    const match = matchRoute(route)
    if (!match) {
      console.error(`The stand-in API has no route ${route}.`)
      throw createStatusError(config, { status: 404, code: 'not_found' })
    }
    await applyFault(faults.get(match.route) ?? {}, config)

    const { Authorization } = config.headers
    if (Authorization && Authorization !== `Bearer ${state.tokens.accessToken}`) {
      throw createStatusError(config, { status: 401, code: 'unauthenticated' })
    }
    const data = JSON.stringify(match.handle({ state, params: match.params, query, body }))
    return { status: data ? 200 : 204, data, headers: {}, config }
  }

  return {
    state,
    adapter,
    delay: (route, delayMs) => faults.set(route, { delayMs }),
    fail: (route) => faults.set(route, { isFailing: true }),
    refuse: (route, refusal = { status: 403, code: 'forbidden' }) => faults.set(route, { refusal }),
    restore: (route) => faults.delete(route),
    expireAccessToken() {
      state.tokens = { ...state.tokens, accessToken: `${state.tokens.accessToken}+` }
    },
  }
}
