/** Provided by TimeZoneEnvironment.js. Lasts until the end of the test. */
declare function setTimeZone(zone: string): void;
