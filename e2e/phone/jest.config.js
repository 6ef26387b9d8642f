const { join } = require('node:path');

const { testTimeout: _, ...unitTests } = require('../../jest.config');

const project = (platform, checks) => ({
  ...unitTests,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: join(__dirname, '../..'),
  testMatch: [`<rootDir>/e2e/phone/${checks}.check.ts?(x)`],
  // The app is compiled as it is for a phone: with React Compiler, which the unit tests leave off.
  transform: {
    ...unitTests.transform,
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true } },
    ],
  },
});

module.exports = { projects: [project('ios', '*'), project('android', 'firstRun')], testTimeout: 600_000 };
