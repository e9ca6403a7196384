const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// These packages are ES modules, so they join the preset's list of packages that Babel transforms.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@shopify/flash-list|lucide-react-native|bible-passage-reference-parser|'),
);

// Workers inherit the time zone. This one has daylight saving time and a negative UTC offset, which expose date errors.
process.env.TZ = 'America/New_York';

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    transformIgnorePatterns,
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
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // By default, two cores run every file in one process, whose heap grows with each of them.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('node', ['domain', 'data', 'scripts', 'services', 'ui']),
    createNodeProject('server', ['server']),
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios'),
  ],
};
