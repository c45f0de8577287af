/** Directories of src/, highest layer first. A layer imports only itself and the layers after it. */
const LAYERS = [
  ['navigation', 'screens', 'components', 'hooks'],
  ['stores'],
  ['sync', 'backup', 'csv'],
  ['storage', 'api'],
  ['platform'],
  ['domain'],
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: `Imports point one way: ${LAYERS.map(names => names.join(', ')).join(' > ')}.`,
}));

const RELEASE_ZONES = [
  {
    target: ['./src', './functions', './map', './App.tsx', './index.js'],
    from: ['./dev', './__tests__', './benchmarks'],
    message: 'Release code must not import development code.',
  },
  {
    target: [
      './App.tsx',
      ...LAYERS.flat()
        .filter(directory => directory !== 'platform')
        .map(directory => `./src/${directory}`),
    ],
    from: './src/platform/phone',
    message: 'Only an entry point creates phone adapters.',
  },
];

const FIREBASE = {
  group: ['/firebase', '/@firebase'],
  message: 'Only src/api imports firebase.',
};

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@react-native-google-signin/google-signin',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-notifications',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-webview',
    'react-native-zip-archive',
  ],
  message: 'Only its adapter in src/platform/phone imports this library.',
};

const LUCIDE_BARRELS = ['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
}));

/** These pass the type check, the tests and the preview, then throw on a phone. */
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(restriction => ({ ...restriction, message: 'It does not exist on a phone.' }));

/** Tests and the preview read these aria props, but React Native does not pass them to a phone. */
const IGNORED_ARIA_PROPS = {
  selector: [
    'JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|FlatList|Image|SafeAreaView|ScrollView|Svg|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
    'JSXAttribute[name.name="aria-modal"]',
  ].join(', '),
  message: 'A phone ignores this prop here; use its accessibility* equivalent.',
};

function restrictPackages(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: LUCIDE_BARRELS, patterns }],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  env: { es2022: true, node: true },
  ignorePatterns: [
    '!.*.js',
    '*.generated.*',
    '/android',
    '/ios',
    '/build',
    '/coverage',
    '/functions/lib',
    '/dev/functions/lib',
  ],
  settings: { 'import/resolver': { typescript: { project: __dirname } } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...LAYER_ZONES, ...RELEASE_ZONES] },
    ],
    ...restrictPackages([FIREBASE, NATIVE_LIBRARIES]),
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', 'Buffer', 'document', 'localStorage'],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
        'no-restricted-syntax': ['error', IGNORED_ARIA_PROPS],
      },
    },
    {
      files: ['src/api/**', 'dev/**', 'benchmarks/**', '__tests__/**'],
      rules: restrictPackages([NATIVE_LIBRARIES]),
    },
    {
      files: ['src/platform/phone/**', '__tests__/platform/**'],
      rules: restrictPackages([FIREBASE]),
    },
  ],
};
