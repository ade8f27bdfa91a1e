import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const appLayers = ['app', 'components', 'hooks', 'store', 'services', 'constants'];
const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const mayNotImport = (folder, others) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'date-fns', message: "Import 'date-fns/<function>': Metro bundles the whole index." },
        ],
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${others.join('|')})(/|$)`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['dist', '.cache', '.expo', '.larder', 'test-results', '**/*.generated.*']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...tseslint.configs.strict.map(({ rules }) => rules)),
  },
  {
    rules: {
      // tsc checks these, and the import plugin is slow at it.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Reducers delete keys of Immer drafts, and RTK Query takes `void` for "no argument".
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(AppText|Words)$/] > JSXExpressionContainer > Literal[value=/^/]',
          message: 'A phone cannot draw text outside a text element, though a browser can.',
        },
      ],
    },
  },
  // Playwright's fixtures take a callback named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ...appLayers.map((layer, index) => mayNotImport(layer, [...appLayers.slice(0, index), 'backend'])),
  mayNotImport('domain', [...appLayers, 'backend']),
  mayNotImport('backend', appLayers),
);
