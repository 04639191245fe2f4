// The same tests run as an iPhone and as an Android phone. Vitest has the rules and the server.
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...ignored] = preset.transformIgnorePatterns;
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    roots: ['app', 'components', 'src', 'e2e'].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.phone.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/e2e/phone/native-modules.ts'],
    // Node's axios, so that the app talks to a real server.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [babel, { ...options, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(gifted-charts-core|'), ...ignored],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(project) };
