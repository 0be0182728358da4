import initializeSqlite from '@sqlite.org/sqlite-wasm';
import ReactNativeEnvironment from 'react-native/jest/react-native-env.js';

/** React Native's mocks need CommonJS, from which Jest cannot load an ES module. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  // React Navigation's build is ESM only, so `source` selects its TypeScript instead.
  customExportConditions = ['require', 'react-native', 'source'];

  async setup() {
    await super.setup();
    this.global.initializeSqlite = initializeSqlite;
  }
}
