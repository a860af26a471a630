import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  build: { outDir: '../dist', emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 1200 },
  plugins: [
    react(),
    VitePWA({
      strategies: 'injectManifest',
      srcDir: '.',
      filename: 'service-worker.ts',
      injectRegister: 'script-defer',
      injectManifest: { globPatterns: ['**/*.{html,js,css,woff2,wasm,svg,png}'] },
      manifest: {
        name: 'सोसाइटी गेट',
        short_name: 'सोसाइटी गेट',
        lang: 'hi',
        theme_color: '#0F5C4D',
        background_color: '#FAF7F2',
        icons: [192, 512].map((px) => ({
          src: `icon-${px}.png`,
          sizes: `${px}x${px}`,
          type: 'image/png',
          purpose: 'any maskable',
        })),
      },
    }),
  ],
});
