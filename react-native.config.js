module.exports = {
  dependencies: {
    // iOS decodes QR codes itself, so ML Kit is linked on Android only.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
