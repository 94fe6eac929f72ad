module.exports = {
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tests,tools}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
  ],
};
