const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NO_DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Application code must not import dev/, test/ or bench/.',
};
const NO_PLATFORM_ADAPTERS = {
  regex: '/platform/',
  message: 'Only entry points import src/platform. Add the adapter to AppDependencies.',
};
const NO_UI_OR_NATIVE_CODE = {
  regex:
    '^(react|expo|@expo|@react-|zustand)|/(store|components|screens|navigation|design-system|bootstrap)/',
  message: 'src/lib imports neither React, a native module nor a layer above it.',
};
const NO_SCREENS = { regex: '/screens/', message: 'Shared components and stores must not import a screen.' };
const NO_ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEVELOPMENT_CODE, NO_ICON_BARREL, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'tools/geodata/',
    'src/lib/api/generated/',
    'src/lib/db/migrations/',
    '**/dist/',
    '**/.expo/',
    '{,dev/}{android,ios}/',
  ]),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // TypeScript reports these four, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['index.ts', 'src/platform/**'], []),
  restrictImports(['src/{bootstrap,navigation,screens}/**'], [NO_PLATFORM_ADAPTERS]),
  restrictImports(['src/{components,design-system,store}/**'], [NO_PLATFORM_ADAPTERS, NO_SCREENS]),
  restrictImports(['src/lib/**'], [NO_PLATFORM_ADAPTERS, NO_UI_OR_NATIVE_CODE]),
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', 'crypto', 'Buffer', 'window', 'document'] },
  },
]);
