import '../../../test/android';
import { camera } from 'react-native-vision-camera';
import { openCamera, testCamera } from '../../../test/cameraCases';

testCamera();

test('Android scans with ML Kit, and sets no zoom', async () => {
  await openCamera();
  expect(camera.view.outputs[0].barcodeFormats).toHaveLength(6);
  expect(camera.view.zoom).toBeUndefined();
});
