const fs = require('node:fs');
const path = require('node:path');

// A layer may import only from those after it.
const LAYERS = [
  'navigation',
  'features',
  'components',
  'theme',
  'store',
  'services',
  'db',
  'domain',
  'content',
  'config',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
  message: 'Imports point down the list of layers in docs/architecture.md.',
}));

const importsBetweenFeatures = fs
  .readdirSync(path.join(__dirname, 'src/features'))
  .map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'No feature imports another. Share through src/components.',
  }));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {TextDecoder: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['dist/', 'coverage/', 'test-results/'],
  settings: {
    // Some libraries ship only their TypeScript source.
    'import/resolver': {node: {extensions: ['.js', '.json', '.ts', '.tsx']}},
    'import/ignore': ['node_modules', '\\.(json|png|ttf)$'],
  },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...upwardImports, ...importsBetweenFeatures]},
    ],
    'import/no-unresolved': ['error', {commonjs: true}],
  },
  overrides: [
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', 'expo*', '@expo/*', 'zustand']},
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Date', property: 'now', message: 'Pass the clock in.'},
        ],
      },
    },
    {files: ['*.web.js', 'e2e/**', 'bench/**'], env: {browser: true}},
    {
      files: [
        '.*.js',
        '*.config.js',
        '{bench,e2e,plugins,scripts,server,test}/**',
      ],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
