const { getAndroidPreset, getIOSPreset, getNodePreset } = require('jest-expo/config');

const SCRIPTS = '\\.[jt]sx?$';
/** Jest runs modules as CommonJS, in which `import()` has to become `require`. */
const plugins = ['@babel/plugin-transform-dynamic-import'];

const SHIPPED_AS_MODULES = ['sonner-native', '@lucide', '@noble', 'saxen', '@exodus'];

/** A preset's Babel, told what Metro would tell it about a file. */
function babelOf(preset, about) {
  const [babelJest, options] = preset.transform[SCRIPTS];
  const caller = { ...options.caller, ...about };
  return [babelJest, { ...options, caller, plugins, inputSourceMap: false }];
}

/** The real screens, compiled as Metro compiles them for one platform. */
function phone(displayName, preset) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...project } = preset;
  const { [SCRIPTS]: _scripts, ...assets } = preset.transform;
  const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;
  const engine = 'hermes';
  return {
    ...project,
    displayName,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The entry that phones and its own mock use. With `main` too, all of it is compiled twice.
      '^react-native-reanimated$': '<rootDir>/node_modules/react-native-reanimated/src',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.ts'],
    transform: {
      '/node_modules/.*\\.m?[jt]sx?$': babelOf(preset, { engine, isNodeModule: true }),
      '/tests/.*\\.tsx?$': babelOf(preset, { engine }),
      [SCRIPTS]: babelOf(preset, { engine, supportsReactCompiler: true }),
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
      // Looking a global up in Jest's sandbox is slow, and the solver does it in its inner loops.
      sandboxInjectedGlobals: ['Math', 'Array', 'Object', 'Number'],
      transform: { [SCRIPTS]: babelOf(getNodePreset()) },
      transformIgnorePatterns: ['/node_modules/(?!@noble/|saxen/|@exodus/)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    // The long flows run in Chromium too, and what differs between phones is in the other files.
    { ...phone('ios', getIOSPreset()), testPathIgnorePatterns: ['/flows.test'] },
    phone('android', getAndroidPreset()),
  ],
};
