const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PHYSICAL_STYLE = '/^(margin|padding|border)(Left|Right)/';

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'server', 'store/api/generated.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'warn',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components,hooks,lib,store}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/dev/*', '@/tests/*'], message: 'Not part of the release.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Property[key.name=${PHYSICAL_STYLE}]`,
          message: 'Use the Start or End property, which follows the layout direction.',
        },
      ],
    },
  },
  {
    files: ['*.js', '*.cjs', 'dev/**/*.js', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
