import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

/** Returns the joined text of the non-test modules under `directory`, relative to the repository. */
export function readSourceText(directory) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory)
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .join('\n')
}

export function readOpenApiDocument() {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'server/openapi.json'), 'utf8'))
}
