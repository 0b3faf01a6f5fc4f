import { defineConfig } from 'vite';
import { reactNativeWeb } from '../app/web/reactNativeWeb.mjs';

export default defineConfig({
  base: '/console/',
  plugins: [reactNativeWeb()],
  server: { proxy: { '/v1': process.env.BROLGA_SERVER_URL ?? 'http://localhost:3000' } },
  build: { outDir: '../dist/console', emptyOutDir: true },
});
