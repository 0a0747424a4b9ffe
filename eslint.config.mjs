import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];
const workspaces = (names) => `^(@divit/|(\\.\\./)+)(${names.join('|')})(/|$)`;

/** Shipped code in `folder` may import neither the tooling nor what `barred` matches. */
const boundary = (folder, barred, message) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: workspaces(['dev', 'test', 'bench']),
            message: 'Nothing shipped imports dev/, test/ or bench/.',
          },
          { regex: barred, message },
          {
            regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/public-sans)$',
            message: 'Import by subpath, or the bundle takes in every locale and font.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'mobile-app/{android,ios}/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    // Jest's mock factories and CommonJS settings files load modules with require.
    files: ['**/*.{js,cjs}', 'test/phone/support/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile-app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  boundary(
    'domain',
    `${workspaces(['backend', 'mobile-app'])}|^(node:|react|expo)`,
    'domain has no I/O, React or Node, and imports nothing of ours.',
  ),
  boundary('backend', workspaces(['mobile-app']), 'The server imports only domain.'),
  boundary('mobile-app', `${workspaces(['backend'])}|^node:`, 'The app imports only domain.'),
);
