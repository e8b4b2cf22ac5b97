module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testTimeout: 120_000,
  maxWorkers: 1,
};
