import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the output and reconfigure the camera.
const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that decodes QR codes with the bundled ML Kit model. */
export function useQrCodeOutput({onCodeScanned, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = barcodes.find(barcode => barcode.rawValue);
      if (code) {
        onCodeScanned(code.rawValue);
      }
    },
    onError,
  });
}
