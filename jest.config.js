const expoPreset = require('jest-expo/jest-preset');

const [packagesToCompile, ...otherPatterns] =
  expoPreset.transformIgnorePatterns;

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{app,services}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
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
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{content,domain,import,server}/**/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
