import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { useListening } from './scannerFocus';

let focused;
const search = {
  focus: () => (focused = search),
  blur: () => (focused = focused === search ? null : focused),
  isFocused: () => focused === search,
};
const input = { current: search };
const quantity = {};

beforeEach(() => {
  jest.useFakeTimers();
  focused = null;
  TextInput.State = { currentlyFocusedInput: () => focused };
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => (focused = null));
});
afterEach(() => jest.useRealTimers());

async function listen() {
  const hook = await renderHook(({ active }) => useListening(input, active, focused === search), {
    initialProps: { active: true },
  });
  const show = async (active = true) => {
    await hook.rerender({ active });
    jest.runOnlyPendingTimers();
  };
  await show();
  await show();
  return { show, takeBack: hook.result.current };
}

test('the field takes the focus when nothing has it, and lets go when covered', async () => {
  const { show } = await listen();
  expect(focused).toBe(search);
  focused = null;
  await show();
  expect(focused).toBe(search);
  await show(false);
  expect(focused).toBeNull();
});

test('another field keeps the focus until its keyboard is put away', async () => {
  const { show } = await listen();
  focused = quantity;
  await show();
  expect(focused).toBe(quantity);
  focused = null;
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.runOnlyPendingTimers();
  expect(focused).toBe(search);
});

test('a tapped tile takes the focus back from another field', async () => {
  const { takeBack } = await listen();
  focused = quantity;
  takeBack();
  expect(focused).toBe(search);
});
