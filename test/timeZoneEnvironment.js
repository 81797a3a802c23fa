const { testEnvironment } = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(testEnvironment);

/** A test's `process.env` is a copy, so only the environment can set the `TZ` that `Date` reads. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setProcessTimeZone = (timeZone = initialTimeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setProcessTimeZone();
  }
};
