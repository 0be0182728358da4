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

export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    { ...createNodeProject('server'), globalSetup: '<rootDir>/test/support/postgres-setup.js' },
  ],
};
