// Jest's preset resolves iOS files. Import this first to get Android's in their place.
for (const file of [
  'react-native/Libraries/Utilities/Platform',
  'react-native/Libraries/Utilities/BackHandler',
  'react-native/Libraries/StyleSheet/PlatformColorValueTypes',
  '@shopify/flash-list/dist/native/config/PlatformHelper',
]) {
  jest.doMock(file, () => jest.requireActual(`${file}.android`));
}

jest.doMock('../src/component/scanner/useCodeOutput', () =>
  jest.requireActual('../src/component/scanner/useCodeOutput.ts'),
);
