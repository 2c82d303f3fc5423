import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.build', '**/.expo', '**/public', '**/android', '**/ios']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: "Import from 'lucide-react-native/icons/NAME': Metro would bundle every icon.",
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TEST_FILES,
    // jest.mock factories are hoisted above imports, so they can only use require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
