import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['client/**', 'dev/app/**', 'dev/phone/**', 'dev/preview/**'].map(
  (directory) => `${directory}/*.{js,ts,tsx}`,
);
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

/** Forbids `files` to import from the named directories, and from dev/ and test/. */
function restrictImports(files, directories = []) {
  const patterns = ['dev', 'test', ...directories].map((directory) => ({
    group: [`**/${directory}/**`],
    message: `This layer must not import from ${directory}/.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'screenshots/', '**/test-results/']),
  { files: APP_FILES, extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
      // The compiler checks imports, and these rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['backend/src/**', 'client/src/**', 'client/index.ts', 'contracts/src/**']),
  restrictImports(['backend/src/routes/**'], ['models']),
  restrictImports(['backend/src/services/**'], ['routes', 'middleware']),
  restrictImports(['backend/src/models/**'], ['routes', 'services']),
  restrictImports(['client/src/api/**'], ['screens', 'components']),
  restrictImports(['client/src/components/**'], ['screens']),
  prettierConfig,
]);
