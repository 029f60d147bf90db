// A zone far from UTC exposes any use of the local getters of Date.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/Los_Angeles'

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native(?!/babel-preset)',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid'
]

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver.js',
  fakeTimers: { enableGlobally: true },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/hermes_environment.ts'
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/ios'],
  // A test of the whole app compiles its lazy imports on a cold cache.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`
  ]
}
