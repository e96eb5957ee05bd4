import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'server/test/**', 'app/src/testing/**', 'e2e/**', 'bench/**'];

const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const notFrom = (side) => ({ regex: `/${side}/src/`, message: 'App and server share only core.' });

/** Nothing imports a folder that is listed before its own. */
const layers = (root, names) =>
  names.slice(1).map((name, index) => ({
    target: `${root}/${name}`,
    from: names.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `The order in ${root} is: ${names.join(', ')}.`,
  }));

/** A feature uses another only through its entry file. */
function entriesOnly(root) {
  const features = readdirSync(`${import.meta.dirname}/${root}`).filter(
    (name) => !name.includes('.'),
  );
  return features.map((name) => ({
    target: `${root}/${name}`,
    from: root,
    except: [name, ...features.map((other) => `${other}/index.ts`)],
    message: 'Use another feature through its index.ts.',
  }));
}

const zones = [
  ...layers('app/src', [
    'shell',
    'features',
    'components',
    'data',
    'navigation',
    'services',
    'theme',
    'i18n',
  ]),
  ...layers('server/src', ['cli.ts', 'commands', 'start.ts', 'features', 'foundation']),
  ...entriesOnly('app/src/features'),
  ...entriesOnly('server/src/features'),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'app/ios', 'app/android']),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    plugins: { import: expo.find((config) => config.plugins?.import).plugins.import },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    // The compiler checks these, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: restrict({ regex: '^node:', message: 'core runs on phones too, and does no I/O.' }),
  },
  { files: ['server/src/**'], rules: restrict(notFrom('app')) },
  {
    files: ['server/src/foundation/db/migrations/[0-9]*'],
    rules: restrict({
      regex: '^(\\.\\./|@travel-memory/)',
      message: 'A migration must do the same for ever, so it uses no code that may change.',
    }),
  },
  { files: ['app/src/**'], ignores: TESTS, rules: restrict(notFrom('server')) },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, '**/*.web.*', '**/worker/**', '**/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'].map(
          (name) => ({
            name,
            message: 'Phones have no browser API. Put this in a .web file.',
          }),
        ),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
