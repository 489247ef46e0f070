import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['web', 'web-*', 'data', 'test-results', 'app/.expo', 'app/android', 'app/ios']),
  js.configs.recommended,
  expo,
  {
    // Imports are checked against the phone's version of a module that has a web twin.
    settings: { 'import/resolver': { node: { extensions: ['.js', '.web.js'] } } },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': ['error', { ignore: ['^doneby-push-channel$'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Apostrophes in React Native text need no escaping.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'dev/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['rules/**'],
    rules: forbidImports(['**/app/**', '**/server/**'], 'Rules depend on neither side.'),
  },
  {
    files: ['app/**', 'server/**'],
    rules: forbidImports(['**/dev/**', '**/test/**'], 'The product works without dev/ and test/.'),
  },
  {
    files: ['server/**'],
    ignores: ['server/{auth,backup,db}/**', 'server/notifications/reminders.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/\\ball_[a-z]/], TemplateElement[value.raw=/\\ball_[a-z]/]',
          message: 'Request code uses the scoped views, never the all_ tables behind them.',
        },
      ],
    },
  },
  {
    files: ['app/screens/**', 'app/components/**'],
    rules: forbidImports(
      ['axios', '**/api/**', '**/dev/**', '**/test/**'],
      'Screens reach the server through a hook or a store.'
    ),
  },
]);
