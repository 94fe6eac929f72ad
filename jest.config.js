const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Jest runs modules as CommonJS, in which `import()` has to become `require`. */
const plugins = ['@babel/plugin-transform-dynamic-import'];

const SHIPPED_AS_MODULES = ['sonner-native', '@lucide', '@noble', 'saxen', '@exodus'];

/** The real screens, compiled as Metro compiles them for one platform. */
function phone(displayName, preset) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...project } = preset;
  const { '\\.[jt]sx?$': scripts, ...assets } = preset.transform;
  const [babelJest, babel] = scripts;
  const caller = { ...babel.caller, supportsReactCompiler: true };
  const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;
  return {
    ...project,
    displayName,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.ts'],
    transform: {
      '/tests/.*\\.tsx?$': scripts,
      '\\.m?[jt]sx?$': [babelJest, { ...babel, caller, plugins }],
      ...assets,
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${SHIPPED_AS_MODULES.join('|')}|`),
      ...alsoUntransformed,
    ],
  };
}

module.exports = {
  // A screen file's first test also compiles the whole app, perhaps beside the other checks.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { presets: ['expo/internal/babel-preset'], plugins }],
      },
      transformIgnorePatterns: ['/node_modules/(?!@noble/|saxen/|@exodus/)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    phone('ios', getIOSPreset()),
    phone('android', getAndroidPreset()),
  ],
};
