import { camera, cameraDevice } from 'react-native-vision-camera';
import { openCamera, testCamera } from '../../../test/cameraCases';

// Its native half is not linked on iOS, where importing it would throw.
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  throw new Error('ML Kit is not in the iOS app');
});

testCamera();

const wide = cameraDevice('wide');
const ultraWide = cameraDevice('ultra', { type: 'ultra-wide-angle' });
const triple = cameraDevice('triple', {
  type: 'triple',
  physicalDevices: [ultraWide, wide, cameraDevice('tele', { type: 'telephoto' })],
  zoomLensSwitchFactors: [2, 10],
});

test.each([
  ['triple', 2, [wide, ultraWide, triple]],
  ['wide', 2, [wide]],
  ['old', 1.5, [cameraDevice('old', { maxZoom: 1.5 })]],
])('an iPhone scans with its %s camera at a zoom of %d', async (id, zoom, devices) => {
  await openCamera({ devices });
  expect(camera.view).toMatchObject({ device: { id }, zoom });
});
