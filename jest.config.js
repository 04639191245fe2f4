// The same tests run as an iPhone and as an Android phone. Vitest has the rules and the server.
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...ignored] = preset.transformIgnorePatterns;
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  // As in the phone bundles, the React Compiler rewrites our own code and no library's.
  const transform = (supportsReactCompiler) => [
    babel,
    { caller: { ...options.caller, supportsReactCompiler }, plugins: ['dynamic-import-node'] },
  ];
  return {
    ...preset,
    roots: ['app', 'components', 'src', 'e2e'].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.phone.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/e2e/phone/native-modules.ts'],
    // Node's axios, so that the app talks to a real server.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    transform: {
      '/node_modules/.+\\.[jt]sx?$': transform(false),
      ...preset.transform,
      '\\.[jt]sx?$': transform(true),
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(gifted-charts-core|yoga-layout|'),
      ...ignored,
    ],
  };
}

module.exports = { testTimeout: 240_000, projects: ['ios', 'android'].map(project) };
