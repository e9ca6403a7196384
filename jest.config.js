const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,acceptance,native}/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['domain', 'data', 'scripts', 'services']),
    createNodeProject('server', ['server']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
