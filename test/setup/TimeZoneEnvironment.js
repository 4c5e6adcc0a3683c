/**
 * A Jest environment that runs a file in the zone of its `@time-zone` pragma. A test cannot set the
 * zone itself, because it sees only a copy of `process.env`.
 */
const { TestEnvironment } = require('jest-environment-node');

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'] ?? process.env.TZ;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
