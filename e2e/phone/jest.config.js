const unitTests = require('../../jest.config');

module.exports = {
  ...unitTests,
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/phone/*.check.ts?(x)'],
  // The app is compiled as it is for a phone: with React Compiler, which the unit tests leave off.
  transform: {
    ...unitTests.transform,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          platform: 'ios',
          engine: 'hermes',
          supportsReactCompiler: true,
        },
      },
    ],
  },
  testTimeout: 600_000,
};
