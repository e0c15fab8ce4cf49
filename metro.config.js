// Metro's progress line needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const settle = {};
  const promise = new Promise((resolve, reject) => Object.assign(settle, { resolve, reject }));
  return { promise, ...settle };
};

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const defaults = getDefaultConfig(__dirname);

/** Anchored to the project, since many packages have a `dist` of their own. */
function inside(folder) {
  const escaped = join(__dirname, folder).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escaped}([/\\\\]|$)`);
}

module.exports = mergeConfig(defaults, {
  resolver: {
    blockList: [
      defaults.resolver.blockList,
      ...['.cache', 'dist', 'bench/node_modules'].map(inside),
    ].flat(),
  },
});
