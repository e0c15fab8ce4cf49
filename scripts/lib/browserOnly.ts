const PACKAGES = [
  'react-native-web',
  'react-dom',
  '@sqlite.org/sqlite-wasm',
  'zxing-wasm',
  'barcode-detector',
];

function offender(path: string): string[] {
  if (path.includes('node_modules/')) {
    return PACKAGES.filter(name => path.includes(`node_modules/${name}/`));
  }
  return /^(src\/api\/device\/standInStore|web\/)|\.web\./.test(path) ? [path] : [];
}

/** The files and packages that must never reach a phone, among paths relative to the project. */
export function findBrowserOnly(paths: string[]): string[] {
  return [...new Set(paths.flatMap(path => offender(path.replaceAll('\\', '/'))))];
}
