import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ToastOutlet, ToastProvider, useToast } from './toast';

test('a message that follows the owner to another screen still ends on time', async () => {
  jest.useFakeTimers();
  let toast;
  function Page() {
    toast = useToast();
    return <ToastOutlet spare={0} />;
  }
  const app = page => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastProvider>
        <Page key={page} />
      </ToastProvider>
    </SafeAreaInsetsContext>
  );
  await render(app('Items'));
  await act(async () => toast('Item added'));
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await screen.rerender(app('Home'));
  await act(() => jest.advanceTimersByTimeAsync(900));
  expect(screen.getByText('Item added')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.queryByText('Item added')).toBeNull();
});
