const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**']

/** Lists, for each layer, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['services', 'store', 'effects', 'i18n', 'presentation'],
  services: ['store', 'effects', 'presentation'],
  store: ['effects', 'presentation'],
  effects: ['presentation'],
  presentation: ['effects']
}

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, names]) => ({
  target: `./src/${layer}`,
  from: names.map((name) => `./src/${name}`)
}))

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ]
    }
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './tests'] },
            {
              target: './src/{app.tsx,store/**,effects/**,presentation/**}',
              from: './src/services/**/ios_*',
              message: 'Only index.ts imports the iOS implementations.'
            }
          ]
        }
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks groupBy.' }
      ]
    }
  }
])
