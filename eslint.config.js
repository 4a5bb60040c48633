const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PHYSICAL_STYLE = '/^(margin|padding|border)(Left|Right)/';

/** Forbids `files` to import development code, routes and the `higherLayers` patterns. */
function restrictImports(files, higherLayers) {
  const patterns = [
    { group: ['@/dev', '@/tests', '@/e2e'], message: 'Not part of the release.' },
    {
      group: ['@/app', ...higherLayers],
      message:
        'A layer imports only earlier ones: lib, store, hooks, components/ui, features, app.',
    },
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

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
      'no-restricted-syntax': [
        'error',
        {
          selector: `Property[key.name=${PHYSICAL_STYLE}]`,
          message: 'Use the Start or End property, which follows the layout direction.',
        },
      ],
    },
  },
  restrictImports('{app,components}/**', []),
  restrictImports('components/ui/**', ['@/components/*', '!@/components/ui']),
  restrictImports('hooks/**', ['@/components']),
  restrictImports('store/**', ['@/components', '@/hooks']),
  restrictImports('lib/**', ['@/components', '@/hooks']),
  {
    files: ['lib/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/store'],
              allowTypeImports: true,
              message: 'lib imports only types from store.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '*.cjs', 'dev/**/*.js', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
