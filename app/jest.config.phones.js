const { testTimeout, transform, ...shared } = require('./jest.config');

// Each project resolves its own platform's files, in React Native and every library, and compiles them as Metro does.
module.exports = {
  rootDir: shared.rootDir,
  testTimeout,
  projects: ['ios', 'android'].map(platform => ({
    ...shared,
    rootDir: `${__dirname}/..`,
    displayName: platform,
    roots: ['<rootDir>/test/phones'],
    transform: { '\\.(jsx?|tsx?)$': Object.values(transform).find(([name]) => name === 'babel-jest') },
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  })),
};
