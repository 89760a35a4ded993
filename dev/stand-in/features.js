import { readdirSync } from 'node:fs'
import path from 'node:path'

const ROUTES_DIRECTORY = path.join(__dirname, 'routes')

const features = readdirSync(ROUTES_DIRECTORY).map((fileName) =>
  require(path.join(ROUTES_DIRECTORY, fileName)),
)

export const routes = features.flatMap((feature) => feature.routes)

export function createState(options) {
  // Cloned, so that a test that changes the state cannot change a module's sample data.
  const state = Object.assign({}, ...features.map((feature) => feature.createState?.(options)))
  return JSON.parse(JSON.stringify(state))
}

function countParameters(route) {
  return route.split('{').length
}

/** Returns the definition and path parameters of a request such as `GET /reports/1`. */
export function matchRoute(request) {
  const literalPathsFirst = [...routes].sort(
    (a, b) => countParameters(a.route) - countParameters(b.route),
  )
  for (const definition of literalPathsFirst) {
    const match = request.match(`^${definition.route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`)
    if (match) return { ...definition, params: { ...match.groups } }
  }
  return null
}
