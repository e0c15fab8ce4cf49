import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { camera } from 'react-native-vision-camera';
import { watchSightings } from '../src/api/item/sightings';
import { clearLog, readLog } from '../src/api/log/log';
import { DEVICE_LOG } from '../src/component/books/useFailure';
import { CameraView } from '../src/component/scanner/CameraView';

/** Shows the camera. Returns the codes that have counted as scans. */
export async function openCamera(state) {
  camera.reset(state);
  const [scans, sightings] = [[], watchSightings()];
  await render(<CameraView onFrame={codes => scans.push(...sightings(codes, Date.now()))} />);
  await act(async () => {});
  return scans;
}

/** What must hold with either phone's decoder. */
export function testCamera() {
  afterEach(() => jest.useRealTimers());

  test('a code counts once while it is held, and again after it has been taken away', async () => {
    jest.useFakeTimers();
    const scans = await openCamera();
    const film = (ms, ...codes) =>
      act(async () => {
        for (let past = 0; past < ms; past += 50) {
          camera.frame(...codes);
          jest.advanceTimersByTime(50);
        }
      });
    await film(3000, 'MUG', undefined);
    await film(300);
    await film(50, 'MISREAD');
    await film(500, 'MUG');
    expect(scans).toEqual(['MUG']);
    await film(1500);
    await film(200, 'MUG');
    expect(scans).toEqual(['MUG', 'MUG']);
  });

  test('cameras that cannot be listed are reported and logged', async () => {
    await clearLog(DEVICE_LOG);
    await openCamera({ beforeListing: () => Promise.reject(new Error('CameraX failed')) });
    expect(screen.getByText(/No camera was found/)).toBeOnTheScreen();
    expect(await readLog(DEVICE_LOG)).toMatchObject([{ where: 'Camera' }]);
  });

  test('a listing or a question that never ends starts no camera', async () => {
    const never = new Promise(() => {});
    await openCamera({ beforeListing: () => never });
    expect(camera.view).toBeNull();
    await openCamera({ status: 'not-determined', answer: never });
    expect([camera.view, camera.asked]).toEqual([null, 1]);
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });

  test('a camera that another app has taken can be started again', async () => {
    await openCamera();
    const [output] = camera.view.outputs;
    await act(async () => camera.view.onError(new Error('The camera is in use')));
    await fireEvent.press(screen.getByText('Try again'));
    expect(screen.queryByText(/camera isn't working/)).toBeNull();
    expect(camera.view.outputs[0]).not.toBe(output);
  });
}
