import '../../test/android';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { isTablet } from 'react-native-device-info';
import { setWindow, testEveryRoute } from '../../test/everyRoute';
import { launchApp } from '../../test/app';
import { openShop } from '../../test/shop';

testEveryRoute();

test('Back closes a detail that covers its list after a rotation, and stays on the list', async () => {
  isTablet.mockReturnValue(true);
  setWindow(960, 600);
  await (await openShop()).addItem();
  const { press, figure } = await launchApp();
  await press('Items');
  await press(/^Candle/);
  await figure('Sale price');
  await act(async () => setWindow(600, 960));
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByLabelText('Sale price')).toBeNull();
  expect(screen.getByLabelText('Search items')).toBeOnTheScreen();
});
