const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Provides `setTimeZone`. A test cannot set `TZ` itself, because Jest copies `process.env`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
