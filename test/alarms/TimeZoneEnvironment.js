const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test sees only a copy of process.env, which does not change the zone.
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  defaultZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({name}) {
    if (name === 'test_done') {
      process.env.TZ = this.defaultZone;
    }
  }
};
