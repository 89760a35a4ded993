import { format } from 'node:util'

import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const loggedWarnings = []

for (const method of ['warn', 'error']) {
  console[method] = (...values) => loggedWarnings.push(format(...values))
}

afterEach(() => {
  const warnings = loggedWarnings.splice(0)
  if (warnings.length > 0) {
    throw new Error(`The test logged ${warnings.length} warning(s). The first:\n${warnings[0]}`)
  }
})
