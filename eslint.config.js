import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];

/** Keeps a workspace from importing the named workspaces and packages. */
function boundary(workspace, workspaces, packages = []) {
  const others = workspaces.join('|');
  const patterns = [
    { regex: `^(@talaan/|(\\.\\./)+)(${others})(/|$)` },
    { regex: '^date-fns$', message: 'Import each function by its own path, or all of them are loaded.' },
    ...packages.map((regex) => ({ regex })),
  ];
  return {
    files: [`${workspace}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Playwright reads a fixture's needs from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // TypeScript checks imports itself, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  boundary('app', ['server', 'dev']),
  boundary('server', ['app', 'dev']),
  boundary('core', ['app', 'server', 'dev'], ['^node:', '^react']),
  { files: ['app/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'] } },
  {
    files: ['core/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
);
