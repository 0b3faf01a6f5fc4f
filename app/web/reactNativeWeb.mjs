import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';

const extensions = ['.web.jsx', '.web.js', '.jsx', '.mjs', '.js', '.json'];

// React Native's libraries publish JSX in .js files, and import phone-only names that the web never calls.
const forLibraries = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true };

/** The Vite plugin that builds React Native source for the browser. The console uses it too. */
export const reactNativeWeb = () => ({
  name: 'react-native-web',
  enforce: 'pre',

  config(_, { mode }) {
    const define = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };
    return {
      define,
      resolve: {
        extensions,
        alias: [
          { find: /^react-native$/, replacement: 'react-native-web' },
          {
            find: 'react-native-linear-gradient',
            replacement: fileURLToPath(new URL('LinearGradient.jsx', import.meta.url)),
          },
        ],
      },
      optimizeDeps: { rolldownOptions: { ...forLibraries, resolve: { extensions }, transform: { define } } },
      build: {
        rolldownOptions: { ...forLibraries, checks: { moduleLevelDirective: false } },
        reportCompressedSize: false,
        chunkSizeWarningLimit: 2500,
      },
    };
  },

  // Babel is slow, so it sees only those files of ours that can hold worklets.
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }).then(({ code, map }) => ({ code, map })),
  },
});
