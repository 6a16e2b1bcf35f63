const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const CALCULATOR_FEATURES = ['rates', 'netPay', 'hourly', 'severance', 'payslip'];

/** Maps each feature to the features that it may import. */
const ALLOWED_FEATURE_IMPORTS = {
  rates: [],
  saved: [],
  netPay: ['rates'],
  hourly: ['rates', 'netPay'],
  severance: ['rates', 'netPay'],
  payslip: ['rates', 'netPay'],
  breakdown: [...CALCULATOR_FEATURES, 'saved'],
  compare: [...CALCULATOR_FEATURES, 'saved'],
  home: [...CALCULATOR_FEATURES, 'saved'],
  settings: [...CALCULATOR_FEATURES, 'saved'],
};

const TOOLING_PATTERN = {
  regex: '(^|/)(dev|test|e2e|bench|scripts)/',
  message: 'Production code must not import development tooling.',
};

function restrictImports(files, patterns = []) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_PATTERN, ...patterns] }] },
  };
}

function restrictFeatureImports([feature, allowedFeatures]) {
  const forbiddenFeatures = Object.keys(ALLOWED_FEATURE_IMPORTS).filter(
    (name) => name !== feature && !allowedFeatures.includes(name),
  );
  return restrictImports(
    [`src/features/${feature}/**`],
    [
      {
        regex: `^(@/features/|(\\.\\./)+)(${forbiddenFeatures.join('|')})/`,
        message: `Feature ${feature} may import only these features: [${allowedFeatures}].`,
      },
    ],
  );
}

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.expo/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // big.js exports Big both by default and by name.
      'import/no-named-as-default': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**', 'test/**', 'e2e/**', '**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**']),
  restrictImports(
    ['src/shared/**'],
    [{ regex: '(^|/)features/', message: 'shared/ must not import a feature.' }],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      {
        regex: '^(@?react|@?expo|zustand)|(^|/)(features|shared|navigation)/',
        message: 'domain/ must not import UI, state or storage modules.',
      },
    ],
  ),
  ...Object.entries(ALLOWED_FEATURE_IMPORTS).map(restrictFeatureImports),
]);
