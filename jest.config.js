const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-',
  'internmap',
  'markdown-it',
  'get-east-asian-width',
]

function createProject(platform, testMatch) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.js'],
  }
}

module.exports = {
  globalSetup: '<rootDir>/dev/testing/globalSetup.js',
  globalTeardown: '<rootDir>/dev/testing/globalTeardown.js',
  // The default leaves one core idle, which doubles the time on a two-core machine.
  maxWorkers: 2,
  // The first test of a file also compiles the app.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['**/*.test.js']),
    // Only tests that render run twice: acceptance checks, and component tests (PascalCase names).
    createProject('android', ['**/acceptance/*.test.js', '**/[A-Z]*.test.js']),
  ],
}
