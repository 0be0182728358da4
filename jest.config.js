const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs as native ES modules, because SQLite's wasm build and the server's libraries are ESM. */
function createNodeProject(name) {
  return {
    displayName: name,
    roots: [`<rootDir>/test/${name}`],
    extensionsToTreatAsEsm: ['.ts'],
    transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
    moduleNameMapper,
  };
}

function createExpoTransform(caller) {
  return ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }];
}

/** Renders the app as one phone platform does, with only the native modules mocked. */
function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/component'],
    testEnvironment: '<rootDir>/test/component/support/environment.mjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/component/support/native-mocks.ts'],
    transform: {
      'node_modules.+\\.[jt]sx?$': createExpoTransform({ ...caller, isNodeModule: true }),
      '\\.[jt]sx?$': createExpoTransform(caller),
    },
    moduleNameMapper,
  };
}

// The Node and the phone projects need separate runs: a Jest worker remembers whether a file is ESM.
export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    { ...createNodeProject('server'), globalSetup: '<rootDir>/test/support/postgres-setup.js' },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
