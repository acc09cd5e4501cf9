const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Code here runs outside Jest's sandbox, which can neither import an ES module nor set the real TZ.
module.exports = class DaystripeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await initializeSqlite();
    // The library logs each failed statement, in addition to throwing.
    this.global.sqlite3.config.warn = () => {};
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('UTC');
  }
};
