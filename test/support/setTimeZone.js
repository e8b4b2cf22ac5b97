// Runs before the workers start, so that each of them inherits the zone.
module.exports = function setTimeZone() {
  process.env.TZ = 'Europe/Berlin';
};
