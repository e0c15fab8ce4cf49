import { act, screen, waitFor } from '@testing-library/react-native';
import { disk } from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { shareSheet } from 'react-native-share';
import { launchApp } from '../../../test/app';
import { openShop, settle } from '../../../test/shop';
import { getPlan } from '../../api/pro/limits';

const PREVIEW = 'Preview of invoice INV-0001';

beforeEach(() => {
  disk.reset();
  shareSheet.reset();
});

async function openSale(settings = {}) {
  const shop = await openShop({ pro: false, now: Date.now(), address: 'Mill Lane', ...settings });
  await shop.sell([[await shop.addItem(), 3]]);
  const app = await launchApp();
  await app.press('Sales');
  await app.press(/^INV-0001/);
  return { ...app, books: shop.books };
}

test('two taps share what the preview shows, and one free PDF is used', async () => {
  const { press, figure, text } = await openSale();
  await press('Create PDF invoice');
  const { source } = (await figure(PREVIEW)).props;
  await text('3 of 3 free PDFs left this month.');
  await press('Share');
  await text(/2 of 3 free PDFs left this month. Reprints are free/);
  expect(shareSheet.sent.map(file => file.bytes.toString())).toEqual([source.html]);
});

test('the preview runs no script and goes nowhere', async () => {
  const { press, figure } = await openSale();
  await press('Create PDF invoice');
  const { javaScriptEnabled, onShouldStartLoadWithRequest } = (await figure(PREVIEW)).props;
  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('a failed PDF says so and can be tried again', async () => {
  const { press, text } = await openSale();
  await press('Create PDF invoice');
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await press('Share');
  await text(/Couldn't make the PDF/);
  await text(/^3 of 3/);
  await press('Try again');
  await waitFor(() => expect(shareSheet.sent).toHaveLength(1));
  expect(screen.queryByText(/Couldn't make the PDF/)).toBeNull();
});

test('a missing address is warned of until the first PDF', async () => {
  const { press, text } = await openSale({ address: '' });
  await press('Create PDF invoice');
  await text(/address is missing/);
  await press('Share');
  await text(/^2 of 3/);
  expect(screen.queryByText(/address is missing/)).toBeNull();
});

test('going back calls off a slow PDF', async () => {
  const { press, books } = await openSale();
  const convert = generatePDF.getMockImplementation();
  let finish;
  generatePDF.mockImplementationOnce(
    options => new Promise(resolve => (finish = () => resolve(convert(options)))),
  );
  await press('Create PDF invoice');
  await press('Share');
  await waitFor(() => expect(finish).toBeDefined());
  await press('Back');
  await act(async () => {
    finish();
    await settle();
  });
  expect([shareSheet.sent, disk.files(), (await getPlan(books)).pdfsLeft]).toEqual([[], [], 3]);
});
