module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin, and the worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro handles import() itself; Jest needs it turned into require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
