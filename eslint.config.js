import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesLintRules } from './app/hermes-lint-rules.mjs';

const reactCode = ['app/**', 'dev/app/**', 'dev/console/page/**'];
const tests = ['**/*.test.*', 'test/**', 'app/test/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/expo-env.d.ts']),
  {
    files: reactCode,
    extends: [expo],
    // tsc and dependency-cruiser already resolve every import.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      // A Nest module is a decorated class with no members.
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 400 }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/src/**', 'contract/src/**', 'server/src/**'],
    rules: { 'no-console': 'error' },
  },
  { files: ['app/src/**', 'contract/src/**'], ignores: tests, rules: hermesLintRules },
  {
    // A forgotten await on the server would run outside its transaction.
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }],
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: tests,
    languageOptions: { globals: { ...globals.node, ...globals.browser, NodeJS: 'readonly' } },
    // tsc does not check tests, so ESLint has to catch their undefined names.
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', 'no-undef': 'error' },
  },
);
