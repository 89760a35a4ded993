import { addEventListener, configure } from '@react-native-community/netinfo'
import { getDocumentAsync } from 'expo-document-picker'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { pickFile } from './filePicker'
import { createNetworkState } from './networkState'
import { sharePdf, shareTextFile } from './sharing'

const mockFileContents = new Map()

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/')
    return {
      uri,
      create() {},
      write: (content, options) =>
        mockFileContents.set(uri, Buffer.from(content, options?.encoding)),
      bytes: async () => mockFileContents.get(uri),
    }
  }),
}))

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall
  return { uri, content: mockFileContents.get(uri) }
}

test('a shared text file keeps its byte order mark', async () => {
  await shareTextFile({ fileName: 'history.csv', text: '\uFEFFa', mimeType: 'text/csv' })

  expect([...getSharedFile().content]).toEqual([0xef, 0xbb, 0xbf, 0x61])
})

test('a printed PDF is shared under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print/1.pdf', base64: btoa('%PDF') })

  await sharePdf({ html: '<p>Report</p>', fileName: 'A/B 2026-Q1.pdf' })

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/A_B 2026-Q1.pdf',
    content: Buffer.from('%PDF'),
  })
})

test('a picked file reads bytes that are not UTF-8 as replacement characters', async () => {
  const asset = { name: 'trade.csv', size: 5, uri: 'content://documents/1' }
  mockFileContents.set(asset.uri, Uint8Array.of(0x61, 0xff, 0x62, 0x63, 0x64))
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] })

  const file = await pickFile()

  expect(await file.readLeadingText(3)).toBe('a\uFFFDb')
})

test('a cancelled file picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await pickFile()).toBeNull()
})

test('reachability is checked against the app’s own server', () => {
  createNetworkState('https://example.com')

  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://example.com/health',
    useNativeReachability: false,
  })
})

test('a reachability check in progress does not change the online state', () => {
  const listener = jest.fn()
  createNetworkState('https://example.com').subscribeToReachability(listener)
  const [emitState] = addEventListener.mock.lastCall

  for (const isInternetReachable of [false, null, true]) emitState({ isInternetReachable })

  expect(listener.mock.calls).toEqual([[false], [true]])
})
