import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/app';
import { openShop } from '../../test/shop';
import { sqlite } from '../../test/sqlite';

test('an owner sets up, stocks an item, sells it and sees the profit', async () => {
  sqlite.reset();
  const { press, fill, figure } = await launchApp();
  await fill('Business name', 'Corner Crafts');
  await fill('Tax rate', '10');
  await press('Get started');
  await press('Add your first item');
  await fill('Name', 'Candle');
  await fill('Quantity', '10');
  await fill('Unit cost', '2');
  await fill('Sale price', '5');
  await press('Save');
  expect(await figure('Inventory value $20.00')).toBeOnTheScreen();

  await press('New Sale');
  await press('Candle');
  await fill('Quantity of Candle', '3');
  expect(await figure('Total $16.50')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('INV-0001');
  await press('Back');
  expect(await figure('Net profit $9.00')).toBeOnTheScreen();
  expect(await figure('Inventory value $14.00')).toBeOnTheScreen();
});

test('a failed write says so, keeps the form, and works when tried again', async () => {
  await openShop();
  const { press, fill, figure, text } = await launchApp();
  await press('Add your first item');
  await fill('Name', 'Candle');
  await fill('Quantity', '1');
  await fill('Unit cost', '2');
  sqlite.beforeStatement = sql => {
    if (sql === 'commit') {
      throw new Error('database or disk is full');
    }
  };
  await press('Save');
  expect(await text(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Candle');

  sqlite.beforeStatement = null;
  await press('Save');
  expect(await figure('Inventory value $2.00')).toBeOnTheScreen();
});

test('books from a newer version are reported and left as they are', async () => {
  await openShop();
  sqlite.file.run('pragma user_version = 99');
  const { text } = await launchApp();
  expect(await text(/saved by a newer version/)).toBeOnTheScreen();
  expect(sqlite.file.run('select name from settings')).toEqual([{ name: 'Corner Crafts' }]);
});

test('Back during a slow save leaves no question behind', async () => {
  await openShop();
  const { open } = sqlite;
  let held = null;
  jest.spyOn(sqlite, 'open').mockImplementationOnce((...options) => {
    const file = open(...options);
    return { ...file, execute: async (...statement) => (await held) ?? file.execute(...statement) };
  });
  const { press, fill, figure, text } = await launchApp();
  await press('Add your first item');
  await fill('Name', 'Candle');
  let release;
  held = new Promise(resolve => (release = resolve));
  await press('Save');
  await press('Back');
  await text('Discard your changes?');
  release();
  await figure('Net profit $0.00');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
