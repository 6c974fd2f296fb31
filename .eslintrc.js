// The directories of src/ that each directory may import, besides itself.
const CORE_LAYERS = ['domain', 'utils', 'types'];
const OPERATION_LAYERS = ['operations', 'store', 'imaging', ...CORE_LAYERS];
const SCREEN_LAYERS = ['components/common', 'hooks', 'theme'];
const ALLOWED_IMPORTS = {
  routes: ['components/screens', ...SCREEN_LAYERS, ...OPERATION_LAYERS],
  'components/screens': [...SCREEN_LAYERS, ...OPERATION_LAYERS],
  'components/common': ['theme', ...CORE_LAYERS],
  hooks: OPERATION_LAYERS,
  operations: OPERATION_LAYERS,
  store: CORE_LAYERS,
  imaging: CORE_LAYERS,
  domain: CORE_LAYERS,
  utils: ['types'],
  theme: ['types'],
  types: [],
  adapters: ['networking', 'config', 'types'],
  networking: ['utils', 'types'],
  config: [],
};

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/*',
  '@shopify/react-native-skia',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-uuid',
  'react-native-vision-camera',
];

// Jest and the browser define these globals; Hermes does not.
const NON_HERMES_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
];

function restrictImports(allowedLayers) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    layer => !allowedLayers.includes(layer),
  );
  const patterns = [
    {
      group: forbiddenLayers.map(layer => `src/${layer}`),
      message: 'Imports run one way; see docs/architecture.md.',
    },
    {
      group: ['**/dev/**', '**/test/**'],
      message: 'The app must build with dev/ and test/ deleted.',
    },
  ];
  if (!allowedLayers.includes('adapters')) {
    patterns.push({
      group: DEVICE_LIBRARIES,
      message: 'Only src/adapters imports device libraries.',
      allowTypeImports: true,
    });
  }
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'output/', 'vendor/', 'ios/Pods/'],
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx,mts}'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: { 'no-restricted-globals': ['error', ...NON_HERMES_GLOBALS] },
    },
    {
      files: ['App.tsx'],
      rules: restrictImports(['routes', ...ALLOWED_IMPORTS.routes]),
    },
    ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
      files: [`src/${layer}/**`],
      rules: restrictImports([layer, ...allowedLayers]),
    })),
    {
      files: ['test/**'],
      env: { jest: true },
    },
  ],
};
