import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { appWalls } from './scripts/lint/appWalls.js';
import { serverWalls } from './scripts/lint/serverWalls.js';

const SCREENS = ['app/**/*.{js,jsx}', 'console/**/*.{js,jsx}', 'test/{app,phones}/**/*.{js,jsx}', 'bench/**/*.jsx'];
const keepOut = (target, from) => ({ target, from });

export default [
  { ignores: ['**/dist/', '**/.cache/', '.brolga*/', 'test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
      'import/named': 'error',
    },
  },
  {
    files: ['{app,console,core,server}/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            keepOut(['app', 'console', 'core', 'server'], ['dev', 'test', 'bench', 'bin']),
            keepOut('core', ['app', 'console', 'server']),
            keepOut('server', ['app', 'console']),
            keepOut('app', ['console', 'server']),
            keepOut('console', 'server'),
            keepOut(
              ['console', 'app/src/shared', 'app/src/theme'],
              ['features', 'navigation', 'services', 'store'].map(folder => `app/src/${folder}`),
            ),
          ],
        },
      ],
    },
  },
  ...serverWalls,
  ...appWalls,
  {
    files: ['core/src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  {
    files: SCREENS,
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['test/{app,phones}/**', 'app/**/*.test.{js,jsx}'], languageOptions: { globals: globals.jest } },
  { files: ['test/journeys/**', 'bench/**', 'dev/**/*.browser.js'], languageOptions: { globals: globals.browser } },
];
