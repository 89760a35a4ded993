import { describeChange } from './changeFormat'

test.each([
  ['8.4', '▲ 8.4%'],
  ['-2.3', '▼ 2.3%'],
  ['0.0', '→ 0.0%'],
  ['-0.04', '→ 0.0%'],
  ['333333233.3', '▲ >999%'],
  [null, '—'],
])('labels a change of %s as %s', (percent, expectedLabel) => {
  expect(describeChange(percent, 'en').label).toBe(expectedLabel)
})

test.each([
  ['5.0', 'en', 'green'],
  ['-5.0', 'en', 'red'],
  ['5.0', 'zh', 'red'],
  ['-5.0', 'zh', 'green'],
])('colours a change of %s in %s %s', (percent, language, expectedTone) => {
  expect(describeChange(percent, language).tone).toBe(expectedTone)
})
