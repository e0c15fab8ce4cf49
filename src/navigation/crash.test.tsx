import { launchApp } from '../../test/app';
import { openShop } from '../../test/shop';
import { readLog } from '../api/log/log';
import { DEVICE_LOG } from '../component/books/useFailure';

// One fails as it is drawn, and the other as its code is loaded.
jest.mock('../component/sale/SalesScreen', () => ({
  SalesScreen() {
    throw new Error('Cannot draw');
  },
}));
jest.mock('../component/report/ReportsScreen', () => {
  throw new Error('Cannot load');
});

test.each(['Sales', 'Reports'])('a crash in %s shows the way back to Home', async name => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openShop();
  const { press, text, figure } = await launchApp();
  await press(name);
  expect(await text('This screen stopped working')).toBeOnTheScreen();
  expect((await readLog(DEVICE_LOG))[0]).toMatchObject({ where: name, cause: 'bug' });

  await press('Back to Home');
  expect(await figure('Net profit $0.00')).toBeOnTheScreen();
  await press('Items');
  expect(await text('No items yet')).toBeOnTheScreen();
  logged.mockRestore();
});
