import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

export interface CodeListener {
  /** The codes in view, several times a second, even when there are none. */
  onFrame: (codes: string[]) => void;
  /** A frame has been decoded, which shows that the camera works. */
  onAlive: () => void;
  onError: (error: Error) => void;
}

// A new array would rebuild the native scanner on each render.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'qr-code'];

/** Android's decoder is ML Kit: the camera library has no other there. */
export function useCodeOutput({ onFrame, onAlive, onError }: CodeListener): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      onAlive();
      onFrame(barcodes.flatMap(barcode => barcode.rawValue ?? []));
    },
    onError,
  });
}
