import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import {
  Camera,
  getAllCameraDevices,
  getDefaultCameraDevice,
  useCameraPermission,
  type CameraDevice,
  type TorchMode,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { Key } from '../ui/Key';
import { CameraTrouble, Viewfinder, type CameraViewProps } from './Viewfinder';

// A new array would rebuild the native scanner on each render.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'qr-code'];

/** Undefined while the cameras are being listed, and null if there is none. */
function useDevice(): CameraDevice | null | undefined {
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      back => setDevice(back ?? getAllCameraDevices()[0] ?? null),
      () => setDevice(null),
    );
  }, []);
  return device;
}

function useInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const listener = AppState.addEventListener('change', setState);
    return () => listener.remove();
  }, []);
  return state !== 'background';
}

function LiveCamera({
  device,
  onFrame,
  onRetry,
}: CameraViewProps & { device: CameraDevice; onRetry: () => void }) {
  // Unset until the key is tapped: Android rejects even "off" before the camera has started.
  const [torchMode, setTorchMode] = useState<TorchMode>();
  // Some errors pass, so the camera stays on and the next frame withdraws the message.
  const [failed, setFailed] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      setFailed(false);
      onFrame(barcodes.flatMap(barcode => barcode.rawValue ?? []));
    },
    onError: () => setFailed(true),
  });
  const outputs = useMemo(() => [output], [output]);
  const on = torchMode === 'on';
  const torch = { on, toggle: () => setTorchMode(on ? 'off' : 'on') };
  return (
    <>
      <Viewfinder torch={device.hasTorch ? torch : undefined}>
        <Camera
          device={device}
          isActive={useInForeground()}
          outputs={outputs}
          torchMode={torchMode}
          // Otherwise iOS mutes the buzz that confirms a scan.
          allowHapticsAndSystemSoundsPlayback
          enableNativeTapToFocusGesture
          // Android's default surface ignores rounded corners.
          implementationMode="compatible"
          // The system turns the torch off with the camera.
          onStopped={() => setTorchMode(undefined)}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </Viewfinder>
      {failed && (
        <CameraTrouble trouble="failed">
          <Key label="Try again" onPress={onRetry} />
        </CameraTrouble>
      )}
    </>
  );
}

export function CameraView({ onFrame }: CameraViewProps): ReactElement {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useDevice();
  const [attempt, setAttempt] = useState(0);

  // A refusal leaves Android's status undetermined, so this must not run again on the answer.
  const shouldAsk = canRequestPermission && Boolean(device);
  useEffect(() => {
    if (shouldAsk) {
      // If the question cannot be shown, the explanation and its key remain.
      requestPermission().catch(() => {});
    }
  }, [shouldAsk, requestPermission]);

  if (device === null || !hasPermission) {
    return (
      <CameraTrouble trouble={device === null ? 'none' : 'denied'}>
        <Key label="Open settings" icon="cog-outline" onPress={() => Linking.openSettings()} />
      </CameraTrouble>
    );
  }
  if (!device) {
    return <Viewfinder />;
  }
  return (
    <LiveCamera
      key={attempt}
      device={device}
      onFrame={onFrame}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}
