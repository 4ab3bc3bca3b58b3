import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'backend/test/**', 'e2e/**', 'mobile/jest.setup.js'];

/** Each layer may import only from those after it. */
function layers(root, order) {
  return order.flatMap((lower, index) =>
    order
      .slice(0, index)
      .flat()
      .flatMap((upper) =>
        [lower].flat().map((target) => ({ target: `${root}/${target}`, from: `${root}/${upper}` })),
      ),
  );
}

export default defineConfig(
  globalIgnores(['dist', 'test-results', '**/.expo', 'mobile/ios', 'mobile/android']),
  expo,
  {
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{domain,backend,mobile}/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layers('backend/src', ['cli', ['api', 'demo'], 'services', ['models', 'db'], 'core']),
            ...layers('mobile/src', [
              'navigation',
              'screens',
              'components',
              'hooks',
              'services',
              'stores',
              ['theme', 'i18n', 'config'],
            ]),
            { target: 'backend/src/api', from: ['backend/src/models', 'backend/src/db'] },
            { target: 'mobile/src/screens', from: 'mobile/src/services/http' },
            { target: 'domain', from: ['backend', 'mobile'] },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Time is passed in.',
        },
      ],
    },
  },
  // Playwright's fixtures call `use`, which is no React hook.
  { files: ['e2e/**', 'backend/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
