const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Workers inherit the time zone. This one has daylight saving time and a negative UTC offset, which expose date errors.
process.env.TZ = 'America/New_York';

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
  };
}

function createPhoneProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,acceptance,native}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx?$`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-react-native.ts'],
    // lucide-react-native exports .mjs files under the react-native condition.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|'),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['domain', 'data', 'scripts', 'services', 'ui']),
    createNodeProject('server', ['server']),
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios'),
  ],
};
