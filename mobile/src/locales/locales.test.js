import { readOpenApiDocument, readSourceText } from '@dev/testing/sourceFiles'

import { i18n } from '.'
import { englishBundles } from './en'
import { chineseBundles } from './zh'

const PLURAL_SUFFIX = /_(one|other)$/

function listEntries(value, path = []) {
  if (typeof value === 'string') return [[path.join('.'), value]]
  return Object.entries(value).flatMap(([key, child]) => listEntries(child, [...path, key]))
}

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<={{)\w+/g))].sort()
}

const englishEntries = englishBundles.flatMap((bundle) => listEntries(bundle))
const englishKeys = englishEntries.map(([key]) => key)
const chineseTexts = new Map(chineseBundles.flatMap((bundle) => listEntries(bundle)))
const baseKeys = new Set(englishKeys.map((key) => key.replace(PLURAL_SUFFIX, '')))

test('both languages have the same keys, except for the singular forms that Chinese lacks', () => {
  const expectedKeys = englishKeys.filter((key) => !key.endsWith('_one'))

  expect([...chineseTexts.keys()].sort()).toEqual(expectedKeys.sort())
})

test('no key is defined by two files', () => {
  expect(englishKeys.filter((key, index) => englishKeys.indexOf(key) !== index)).toEqual([])
})

test('both languages interpolate the same values', () => {
  const mismatches = englishEntries.filter(
    ([key, text]) =>
      chineseTexts.has(key) &&
      String(listPlaceholders(text)) !== String(listPlaceholders(chineseTexts.get(key))),
  )

  expect(mismatches).toEqual([])
})

test('every error code of the server has a text', () => {
  const codes = readOpenApiDocument().components.schemas.ErrorResponse.properties.code.enum

  expect(codes).toContain('forbidden')
  expect(codes.filter((code) => !baseKeys.has(`errors.${code}`))).toEqual([])
})

test('every key that the source names has a text', () => {
  const sections = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|')
  const keyPattern = new RegExp(`(?<=['"])(?:${sections})(?:\\.\\w+)+(?=['"])`, 'g')
  const usedKeys = readSourceText('mobile/src').match(keyPattern)

  expect(usedKeys).toContain('auth.signIn')
  expect(usedKeys.filter((key) => !baseKeys.has(key))).toEqual([])
})
