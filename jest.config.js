const expoPreset = require('jest-expo/jest-preset');

const [packagesToCompile, ...otherPatterns] =
  expoPreset.transformIgnorePatterns;

const SCRIPTS = '\\.[jt]sx?$';

const babelOptionsOf = platform =>
  require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1];

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{app,services}/**/*.test.js'],
  // A global is slow to reach in Jest's sandbox, and React reaches these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
  transform: {
    [SCRIPTS]: [
      '<rootDir>/test/support/phoneTransformer.js',
      babelOptionsOf(platform),
    ],
  },
  transformIgnorePatterns: [
    packagesToCompile.replace('(?!(', '(?!(victory|@shopify/flash-list|'),
    ...otherPatterns,
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // Jest would leave a core idle, which on a machine with two is half of them.
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{build,content,domain,import,server}/**/*.test.js',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
