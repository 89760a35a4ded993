import { getDeviceOrientation } from './deviceOrientation'

test.each([
  [{ x: 0.05, y: -0.98 }, 'portrait'],
  [{ x: 0.05, y: 0.8 }, 'portrait'],
  [{ x: -0.97, y: 0.1 }, 'landscape'],
  [{ x: 0.7, y: 0.7 }, 'flat'],
  [{ x: 0.02, y: 0.1 }, 'flat'],
])('%j is %s', (sample, expectedOrientation) => {
  expect(getDeviceOrientation(sample)).toBe(expectedOrientation)
})
