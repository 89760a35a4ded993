import { Ajv2020 } from 'ajv/dist/2020'
import addFormats from 'ajv-formats'

import { readOpenApiDocument, readSourceText } from '@dev/testing/sourceFiles'

import { createState, routes } from './features'

const REQUEST_PATTERN = /Client\s*\.(get|post|put|patch|delete)(?:Form)?\(\s*['`](\/[^'`]*)['`]/g

const { paths, components } = readOpenApiDocument()
const ajv = addFormats(new Ajv2020({ strict: false, allErrors: true }))

function getResponseSchema(route) {
  const [method, path] = route.split(' ')
  const { responses } = paths[path][method.toLowerCase()]
  const successStatus = Object.keys(responses).find((status) => status.startsWith('2'))
  return responses[successStatus].content?.['application/json'].schema ?? { type: 'null' }
}

function removeParameterNames(route) {
  return route.replace(/\$?{.*?}/g, '{}')
}

test.each(routes)('$route responds as openapi.json describes', ({ route, sample, handle }) => {
  const state = createState({ role: 'steward' })
  const body = handle({ state, params: {}, query: {}, body: {}, ...sample })

  ajv.validate(
    { ...getResponseSchema(route), components },
    JSON.parse(JSON.stringify(body ?? null)),
  )

  expect(ajv.errors).toBeNull()
})

test('the stand-in serves every route that the API modules request', () => {
  const servedRoutes = routes.map(({ route }) => removeParameterNames(route))
  const requestedRoutes = [...readSourceText('mobile/src/api').matchAll(REQUEST_PATTERN)].map(
    ([, method, path]) => removeParameterNames(`${method.toUpperCase()} ${path}`),
  )

  expect(requestedRoutes).toContain('GET /auth/me')
  expect(requestedRoutes.filter((route) => !servedRoutes.includes(route))).toEqual([])
})
