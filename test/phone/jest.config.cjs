const path = require('node:path');

const SCRIPTS = '\\.[jt]sx?$';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    rootDir: path.dirname(require.resolve('../../package.json')),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      // With React Compiler, as the app is shipped.
      [SCRIPTS]: [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { ...caller, supportsReactCompiler: true } },
      ],
    },
    // The bottom sheet's worklets need compiling too.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@gorhom|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/mobile/$1',
      // Metro follows a package's "react-native" entry, and Jest does not.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/phone/support/native-modules.js',
      '<rootDir>/test/phone/support/fresh-phone.ts',
    ],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The first test of a file also compiles whatever React Native loads lazily.
  testTimeout: 180_000,
};
