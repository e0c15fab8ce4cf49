import '../../test/android';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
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

test('a tap on a search field that is listening for a scanner blurs it, then focuses it', async () => {
  await (await openShop()).addItem();
  const { press, figure } = await launchApp();
  await press('New Sale');
  const field = await figure('Search items');
  // Every field shares the preset's mock methods.
  const { blur, focus } = require('@react-native/jest-preset/jest/MockNativeMethods').default;
  const isFocused = jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValue(true);
  blur.mockClear();
  await fireEvent(field, 'touchStart');
  await fireEvent(field, 'press');
  isFocused.mockRestore();
  expect(field.props.showSoftInputOnFocus).toBe(true);
  expect(blur.mock.invocationCallOrder[0]).toBeLessThan(focus.mock.invocationCallOrder.at(-1));
});
