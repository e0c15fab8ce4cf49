import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** By default SQLite deletes its browser storage if opening it fails, and op-sqlite has no option. */
function keepBooksWhenOpeningFails(): Plugin {
  const call = 'installOpfsSAHPoolVfs({';
  return {
    name: 'keep-books-when-opening-fails',
    transform(code, id) {
      if (!id.includes('opsqlite-web.worker')) {
        return null;
      }
      if (!code.includes(call)) {
        this.error('op-sqlite opens its storage in a new way: set preserveOnInitFailure there');
      }
      return code.replace(call, `${call} preserveOnInitFailure: true,`);
    },
  };
}

export default defineConfig({
  root: here('web'),
  plugins: [react()],
  define: { __DEV__: false, global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: 'react-native-linear-gradient', replacement: here('web/shims/linearGradient.ts') },
      { find: './opsqlite-web-wasm-asset', replacement: here('web/shims/empty.ts') },
    ],
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  worker: { format: 'es', plugins: () => [keepBooksWhenOpeningFails()] },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    license: { fileName: 'licenses.md' },
  },
});
