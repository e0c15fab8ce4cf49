import { findBrowserOnly } from './browserOnly';

test.each([
  ['src/api/device/standInStore.ts', 'src/api/device/standInStore.ts'],
  ['src/api/device/standInStore/products.ts', 'src/api/device/standInStore/products.ts'],
  ['src\\api\\device\\files.web.ts', 'src/api/device/files.web.ts'],
  ['web/shims/empty.ts', 'web/shims/empty.ts'],
  ['node_modules/react-native-web/dist/index.js', 'react-native-web'],
  ['node_modules/other/node_modules/react-dom/client.js', 'react-dom'],
  ['node_modules/@sqlite.org/sqlite-wasm/dist/index.mjs', '@sqlite.org/sqlite-wasm'],
  ['node_modules/zxing-wasm/dist/es/reader/index.js', 'zxing-wasm'],
  ['node_modules/barcode-detector/dist/es/ponyfill.js', 'barcode-detector'],
])('%s is kept off phones', (path, name) => {
  expect(findBrowserOnly(['index.js', path, path])).toEqual([name]);
});

test('look-alike names and the web files of phone packages pass', () => {
  expect(
    findBrowserOnly([
      'src/api/device/store.ts',
      'node_modules/react-native-webview/src/index.ts',
      'node_modules/react-native-reanimated/src/platform.web.ts',
    ]),
  ).toEqual([]);
});
