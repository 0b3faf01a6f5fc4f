import fs from 'node:fs';

// Knip reads Babel's settings for a release build, which insist on a server.
process.env.BROLGA_SERVER_URL = 'https://brolga.example';

// The web build takes x.web.js wherever x.js is imported, so a twin is in use for as long as its phone file is.
const appFiles = fs.readdirSync(new URL('app/src', import.meta.url), { recursive: true });
const stems = new Set(appFiles.map(file => file.replace(/\.jsx?$/, '')));
const webTwins = [...stems].filter(stem => stems.has(`${stem}.web`)).map(stem => `src/${stem}.web.{js,jsx}`);

// Knip itself follows the scripts of package.json, the runners' settings and each `new URL(file, import.meta.url)`.
export default {
  include: ['files', 'exports', 'nsExports', 'duplicates', 'dependencies', 'unresolved', 'cycles'],
  rules: { cycles: 'error' },
  cycles: { dynamicImports: true },
  workspaces: {
    '.': {
      entry: [
        'dev/parts/*.js',
        'dev/page/page.browser.js',
        'bench/*.bench.js',
        'bench/charts/page.jsx',
        // Loaded from each release's own folder.
        'bench/support/smallAndLarge.js',
        'test/{app,phones,postgres}/*.test.{js,jsx}',
        // Started by .ci/run.
        'scripts/ci.js',
        // Started through `unshare`.
        'test/faults/fullDisk.js',
        'test/mail/run.js',
        // Run by hand, as the docs say.
        'scripts/drawIcons.js',
        'test/backend/record.js',
        'test/server/releases/keepRelease.js',
      ],
      ignoreDependencies: [
        // Only core uses these, and the package holds core as plain files.
        'countries-list',
        'fast-deep-equal',
        // Loaded by a font's or coin's name.
        /^@fontsource-variable\/noto-sans/,
        '@web3icons/core',
        // Vite puts it in place of react-native, here and in both workspaces.
        'react-native-web',
      ],
    },
    app: {
      entry: ['jest.config.phones.js', 'metro.config.js', ...webTwins],
      // Knip's Metro plugin would count every twin as used.
      metro: false,
      // The app's tests are in the root's test/.
      ignoreDependencies: ['@testing-library/react-native', 'react-test-renderer', 'react-native-web'],
    },
    console: { ignoreDependencies: ['react-native-web'] },
    // Every file of core is an entry of its package, but nobody else imports it.
    core: { includeEntryExports: true },
  },
};
