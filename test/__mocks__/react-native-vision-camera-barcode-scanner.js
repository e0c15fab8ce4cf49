// The library's own hook. Its native output is replaced by the options that it was made with.
jest.doMock('react-native-vision-camera-barcode-scanner/src/factory', () => ({
  createBarcodeScannerOutput: options => options,
}));

module.exports = require('react-native-vision-camera-barcode-scanner/src/useBarcodeScannerOutput');
