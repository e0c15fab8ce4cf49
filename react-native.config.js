module.exports = {
  dependencies: {
    // iPhones scan with Apple's own decoder, so ML Kit and its diagnostics stay out of that app.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
