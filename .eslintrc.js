const FEATURES = [
  'store/camera',
  'store/marks',
  'store/gallery',
  'store/notices',
  'store/settings',
  'store/timelapse',
  'store/uploads',
];

/** What each folder under src may import besides itself. */
const MAY_IMPORT = {
  navigation: ['screens', 'theme', 'store/hooks.ts'],
  screens: ['component', 'theme', 'store/hooks.ts', 'store/model', ...FEATURES],
  component: ['theme', 'store/model'],
  theme: [],
  'store/timelapse': [
    'store/gallery',
    'store/camera',
    'store/notices',
    'store/hooks.ts',
    'store/model',
  ],
  'store/uploads': ['store/gallery', 'store/notices', 'store/model'],
  'store/format': ['store/camera', 'store/model'],
  'store/gallery': [
    'store/camera',
    'store/marks',
    'store/notices',
    'store/hooks.ts',
    'store/model',
  ],
  'store/camera': ['store/model'],
  'store/settings': ['store/model'],
  'store/notices': [],
  'store/marks': ['store/model'],
  'store/device': ['store/model'],
  'store/model': [],
};

/** Files that hold nothing but types, which may be imported from anywhere. */
const TYPES = ['navigation/routes.ts', 'store/types.ts'];

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `src/${folder}`,
  from: '.',
  except: [
    'node_modules',
    'cloud.json',
    ...[folder, ...allowed, ...TYPES].map(path => `src/${path}`),
  ],
  message: 'Imports run one way: see docs/architecture.md.',
}));

const NATIVE_EDGE = {
  group: [
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-google-signin/*',
    '@sayem314/*',
    'axios',
    'react-native-app-auth',
    'react-native-keychain',
    'react-native-quick-base64',
    'react-native-share',
    'react-native-tcp-socket',
    'react-native-vision-camera*',
    'react-native-zeroconf',
  ],
  allowTypeImports: true,
  message: 'Only src/store/device touches the device.',
};

const REDUX = { group: ['react-redux'], message: 'A component takes props and gives events.' };

const banning = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const TESTS = ['**/*.test.*', '**/*.spec.*'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'android', 'ios', 'vendor'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TESTS,
      rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/store/device/**', ...TESTS],
      rules: banning(NATIVE_EDGE),
    },
    { files: ['src/component/**/*.{ts,tsx}'], rules: banning(NATIVE_EDGE, REDUX) },
    { files: ['scripts/*.js', 'testing/*.js', ...TESTS], env: { node: true } },
    { files: ['testing/*.js'], env: { jest: true } },
    { files: ['e2e/**'], env: { node: true, browser: true } },
  ],
};
