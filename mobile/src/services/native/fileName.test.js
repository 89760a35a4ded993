import { sanitizeFileName } from './fileName'

test('replaces path separators and other reserved characters', () => {
  expect(sanitizeFileName('../A/B: 100%?\n月报.pdf')).toBe('.._A_B_ 100___月报.pdf')
})

test('shortens a long name to a valid length and keeps both ends', () => {
  const fileName = sanitizeFileName(`东港${'𠮷'.repeat(100)} 2026-Q1.pdf`)

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
  expect(fileName).toMatch(/^东港𠮷+…𠮷+ 2026-Q1\.pdf$/u)
})
