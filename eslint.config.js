import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Each layer may import only from those after it. */
function oneWay(...layers) {
  return layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

const inApp = (...folders) => folders.map((folder) => `mobile/${folder}`);
const inServer = (...folders) => folders.map((folder) => `server/src/${folder}`);

const importZones = [
  ...oneWay(['test', 'bench'], ['dev'], ['mobile', 'server'], ['core']),
  { target: 'mobile', from: 'server' },
  { target: 'server', from: 'mobile' },
  ...oneWay(
    inApp('app'),
    inApp('components'),
    inApp('hooks'),
    inApp('contexts'),
    inApp('services'),
    inApp('constants', 'types', 'utils'),
  ),
  ...oneWay(
    inServer('operator', 'jobs', 'system'),
    inServer('account-deletion', 'audit'),
    inServer('orders', 'reservations'),
    inServer('menus', 'notices'),
    inServer('accounts', 'venues'),
    inServer('wallet', 'media'),
    inServer('http', 'live'),
    inServer('db', 'adapters'),
  ),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Playwright reads a fixture's needs from its parameter pattern, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The type checker does these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['zod', '@bluehour/core/api/*'],
              allowTypeImports: true,
              message:
                'zod would double the weight of our own code in the bundle. Import types only.',
            },
          ],
        },
      ],
    },
    ignores: ['**/*.js'],
  },
);
