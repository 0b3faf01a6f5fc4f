import { defineConfig } from 'vite';
import { precompress } from '../app/web/precompress.mjs';
import { reactNativeWeb } from '../app/web/reactNativeWeb.mjs';

export default defineConfig({
  base: '/console/',
  plugins: [reactNativeWeb(), precompress()],
  server: { proxy: { '/v1': process.env.BROLGA_SERVER_URL ?? 'http://localhost:3000' } },
  build: { outDir: '../dist/console', emptyOutDir: true },
});
