// Each layer may import only the layers after it.
const LAYERS = [
  ['phone'],
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['redux'],
  ['services'],
  ['domain'],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const zones = [
  ...layerZones,
  {
    target: toPaths(['themes', 'i18n']),
    from: toPaths(LAYERS.slice(0, -1).flat()),
  },
  { target: './src/domain', from: toPaths(['themes', 'i18n']) },
  {
    target: ['./src', './App.tsx', './index.js', './functions', './admin'],
    from: ['./dev', './tests', './benchmarks'],
  },
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./functions', './admin'],
  },
  {
    target: ['./functions', './admin'],
    from: './src',
    except: ['./domain', './i18n', './assets'],
  },
];

const TEST_FILES = ['**/*.test.*', 'tests/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'lib/',
    'build/',
    'coverage/',
    '/screenshots/',
    '.dev-data/',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/extensions': ['.ts', '.tsx', '.js'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones }],
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message:
          'Import each icon from lucide-react-native/icons/<name>; the index bundles all of them.',
      },
      {
        name: 'moment-timezone',
        message:
          'Use src/domain/time/berlin-time; this entry bundles every zone.',
      },
    ],
  },
  overrides: [
    // A declaration file adds nothing to the bundle.
    { files: ['*.d.ts'], rules: { 'no-restricted-imports': 'off' } },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          { assertionStyle: 'never' },
        ],
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: ['*.d.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['moment-timezone'],
            patterns: [
              'react',
              'react-*',
              '@react-native*',
              'firebase',
              'firebase-*',
              '@firebase/*',
            ],
          },
        ],
      },
    },
    {
      files: [
        'admin/**',
        'benchmarks/**',
        'dev/**',
        'functions/**',
        'tests/**',
      ],
      env: { node: true },
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
