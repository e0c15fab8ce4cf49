import { Platform } from 'react-native';
import {
  getAllCameraDevices,
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';

export interface Lens {
  device: CameraDevice;
  /** Unset on Android, whose main lens focuses close, and which rejects a zoom before it starts. */
  zoom?: number;
}

const FAR_ZOOM = 2;

const hasUltraWide = ({ position, physicalDevices }: CameraDevice) =>
  position === 'back' && physicalDevices.some(({ type }) => type === 'ultra-wide-angle');

/** The camera that best reads a small code. Null if there is none. */
export async function chooseLens(): Promise<Lens | null> {
  // The list is empty until this has resolved.
  const device = (await getDefaultCameraDevice('back')) ?? getAllCameraDevices()[0];
  if (!device || Platform.OS !== 'ios') {
    return device ? { device } : null;
  }
  // A recent iPhone's main lens cannot focus under about 20 cm. A combined camera, zoomed to where
  // the main lens begins, changes to the ultra-wide by itself. A lone lens is zoomed and held back.
  const combined = getAllCameraDevices().find(hasUltraWide);
  return combined
    ? { device: combined, zoom: combined.zoomLensSwitchFactors[0] ?? FAR_ZOOM }
    : { device, zoom: Math.min(FAR_ZOOM, device.maxZoom) };
}
