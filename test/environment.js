const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads SQLite outside Jest's sandbox, which cannot import it, and lets tests change time zone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: load } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await load();
    // It would print every error that a test provokes.
    this.global.sqlite3.config.warn = () => {};
    // The sandbox's process.env is a copy, and setting TZ there does nothing.
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
