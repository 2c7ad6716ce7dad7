import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import type {InlineConfig} from 'vite';
import {PREVIEW_BASE_PATH} from '../previewPlatform';
import {buildLocalUrl, LOOPBACK_HOST, type ServicePorts} from './addresses';
import {createWorkletsPlugin} from './workletsPlugin.mts';

// Libraries ship their browser code as .web files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

export function createViteConfig(ports: ServicePorts, isDevelopment: boolean): InlineConfig {
  const serverOptions = {
    host: LOOPBACK_HOST,
    port: ports.preview,
    strictPort: true,
    // The preview and the API share an origin, so the server needs no CORS headers.
    proxy: {[`^(?!${PREVIEW_BASE_PATH}|/$)`]: {target: buildLocalUrl(ports.server), ws: true}},
  };
  return {
    configFile: false,
    root: fileURLToPath(new URL('..', import.meta.url)),
    base: PREVIEW_BASE_PATH,
    cacheDir: '../.cache/vite',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createWorkletsPlugin(), react()],
    define: {
      __DEV__: isDevelopment,
      global: 'globalThis',
      'import.meta.env.INBOX_URL': JSON.stringify(buildLocalUrl(ports.inbox)),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {plugins: [createWorkletsPlugin()], resolve: {extensions: EXTENSIONS}},
    },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: `../.cache/preview-${ports.preview}`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {input: ['index.html', 'phone.html']},
    },
  };
}
